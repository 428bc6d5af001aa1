import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { WordmarkBar } from '@/components/WordmarkBar';
import { OfflineBanner } from '@/features/forecast/OfflineBanner';
import { ObserverChip } from '@/features/observer/ObserverChip';
import { selectIsOffline } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { useTheme } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { Ticker } from './Ticker';
import { useIsScreenShort } from './useIsScreenShort';

/** The gradient keeps the text legible when a zoomed, sunlit Earth lies behind it. */
export const GlobeHeader = memo(function GlobeHeader() {
  const { background } = useTheme().colors;
  const isOffline = useAppSelector(selectIsOffline);
  const isScreenShort = useIsScreenShort();
  return (
    <View>
      <LinearGradient
        colors={[
          addOpacity(background, 0.92),
          addOpacity(background, 0.7),
          addOpacity(background, 0),
        ]}
        locations={[0, 0.8, 1]}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      <WordmarkBar>
        <ObserverChip />
      </WordmarkBar>
      {!(isOffline && isScreenShort) && <Ticker />}
      <View style={styles.banner}>
        <OfflineBanner />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  gradient: { bottom: -spacing.lg, pointerEvents: 'none' },
  banner: { paddingHorizontal: spacing.md },
});
