import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'leading'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch. It is drawn here because night vision must recolor every part. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { haptics } = useServices();
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  const toggleValue = () => {
    haptics.playSelection();
    onValueChange(!value);
  };

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_TRAVEL,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onAccent },
}));
