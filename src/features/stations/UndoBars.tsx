import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  Easing,
  FadeInDown,
  FadeOut,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { Station } from '@/domain/stations/station';
import { SECOND_MS } from '@/domain/time/duration';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { finalizeDeletion, restoreStation, selectDeletedStations } from '@/state/stations';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

const UNDO_TIMEOUT_MS = 5 * SECOND_MS;
const COUNTDOWN_TIMING = {
  duration: UNDO_TIMEOUT_MS,
  easing: Easing.linear,
  // A skipped animation would show the time as already over.
  reduceMotion: ReduceMotion.Never,
};

/** One bar for each deleted station, so that a second deletion does not end the first one's undo. */
export function UndoBars() {
  const styles = useStyles();
  const tabBarHeight = useBottomTabBarHeight();
  const deletedStations = useAppSelector(selectDeletedStations);
  return (
    <View style={[styles.stack, { bottom: tabBarHeight + spacing.md }]}>
      {deletedStations.map((station) => (
        <UndoBar key={station.id} station={station} />
      ))}
    </View>
  );
}

function UndoBar({ station }: { station: Station }) {
  const { id, name } = station;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(UNDO_TIMEOUT_MS / SECOND_MS);
  const remainingFraction = useSharedValue(1);
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Deleted ${name}. Undo is above the tab bar.`);
    remainingFraction.set(withTiming(0, COUNTDOWN_TIMING));
    const tickTimer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), SECOND_MS);
    const expiryTimer = setTimeout(() => dispatch(finalizeDeletion(id)), UNDO_TIMEOUT_MS);
    return () => {
      clearInterval(tickTimer);
      clearTimeout(expiryTimer);
    };
  }, [dispatch, id, name, remainingFraction]);

  const undoDeletion = () => {
    haptics.playSelection();
    dispatch(restoreStation(station));
  };

  return (
    <Animated.View entering={FadeInDown} exiting={FadeOut} style={styles.bar}>
      <View aria-hidden style={styles.countdown}>
        <AppText variant="captionBold" color="accent">
          {remainingSeconds}
        </AppText>
      </View>
      <AppText numberOfLines={1} style={styles.message}>
        Deleted {name}
      </AppText>
      <Button
        label="Undo"
        aria-label={`Undo deleting ${name}`}
        variant="text"
        onPress={undoDeletion}
      />
      <Animated.View style={[styles.progress, progressStyle]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: addOpacity(colors.accent, 0.34),
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  countdown: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  message: { flex: 1 },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
    transformOrigin: 'left',
  },
}));
