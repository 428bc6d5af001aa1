import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii } from '@/theme/tokens';

import {
  ARROW_DIAL_RADIUS,
  SELECTION_RING_RADIUS,
  type SelectionMarker,
} from './scene/selectionMarker';

interface SelectionMarkerViewProps {
  marker: SharedValue<SelectionMarker | null>;
  /** Marks the centre of the screen, at which the laser aims. */
  hasReticle: boolean;
}

/** A ring around the selection or an arrow that points the way to it. */
export function SelectionMarkerView({ marker, hasReticle }: SelectionMarkerViewProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const ringStyle = useAnimatedStyle(() => {
    const value = marker.get();
    const ring = value?.kind === 'ring' ? value : null;
    return {
      opacity: ring ? 1 : 0,
      transform: [{ translateX: ring?.x ?? 0 }, { translateY: ring?.y ?? 0 }],
    };
  });
  const arrowStyle = useAnimatedStyle(() => {
    const value = marker.get();
    const arrow = value?.kind === 'arrow' ? value : null;
    return { opacity: arrow ? 1 : 0, transform: [{ rotate: `${arrow?.angleRad ?? 0}rad` }] };
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {hasReticle && (
        <Svg width={28} height={28} viewBox="-14 -14 28 28">
          <Path
            d="M-13 0h5M13 0h-5M0 -13v5M0 13v-5"
            stroke={colors.accentHighlight}
            strokeOpacity={0.5}
          />
        </Svg>
      )}
      <Animated.View testID="selection-ring" style={[styles.ring, ringStyle]} />
      <Animated.View testID="selection-arrow" style={[styles.arrow, arrowStyle]}>
        <Svg width={180} height={180} viewBox="-90 -90 180 180">
          <Circle r={ARROW_DIAL_RADIUS} fill="none" stroke={colors.accent} strokeOpacity={0.45} />
          <Path
            d="M-26 -45A52 52 0 0 1 26 -45"
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Path
            d="M0 -87L14 -60L0 -66L-14 -60Z"
            fill={colors.accent}
            stroke={colors.background}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    top: -SELECTION_RING_RADIUS,
    left: -SELECTION_RING_RADIUS,
    width: 2 * SELECTION_RING_RADIUS,
    height: 2 * SELECTION_RING_RADIUS,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: addOpacity(colors.accentHighlight, 0.9),
  },
  arrow: { position: 'absolute' },
}));
