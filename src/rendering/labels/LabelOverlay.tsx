import { memo, useEffect } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { fontFamilies, radii } from '@/theme/tokens';

import type { LabelPool, LabelSlot } from './LabelPool';
import { LABEL_STYLES } from './labelVariants';
import type { ScreenPoint } from './screenSpace';

// The content of a Text is its children, which only a React render can change. A TextInput takes
// its content as the native prop `text`.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Covers its parent, which must be the canvas's. Screen readers get the canvas's summary instead. */
export const LabelOverlay = memo(function LabelOverlay({ pool }: { pool: LabelPool }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {pool.slots.map((slot, index) => (
        <LabelView key={index} slot={slot} fontScale={pool.fontScale} />
      ))}
    </View>
  );
});

function LabelView({ slot, fontScale }: { slot: LabelSlot; fontScale: number }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const content = useSharedValue({ text: '', width: 0, height: 0 });
  const position = useSharedValue<ScreenPoint | null>(null);

  useEffect(
    () =>
      slot.subscribe({
        setContent: (value) => content.set(value),
        setPosition: (value) => position.set(value),
      }),
    [slot, content, position],
  );

  // A React render of a TextInput takes the native `text` from `defaultValue`.
  const textProps = useAnimatedProps(() => {
    const { text } = content.get();
    return { text, defaultValue: text };
  });
  // The size is a separate style, so that moving a label causes no native layout.
  const sizeStyle = useAnimatedStyle(() => {
    const { width, height } = content.get();
    return { width, height };
  });
  const positionStyle = useAnimatedStyle(() => {
    const point = position.get();
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });

  const { font, fontSize, letterSpacing, color, hasBackground } = LABEL_STYLES[slot.variant];
  return (
    <AnimatedTextInput
      readOnly
      testID="scene-label"
      allowFontScaling={false}
      animatedProps={textProps}
      style={[
        styles.label,
        styles[font],
        hasBackground && styles.background,
        { fontSize: fontSize * fontScale, letterSpacing, color: colors[color] },
        sizeStyle,
        positionStyle,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { pointerEvents: 'none', overflow: 'hidden' },
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: 0,
    textAlign: 'center',
    // Keeps the text legible over the aurora and the Milky Way.
    textShadowColor: colors.background,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 3,
  },
  system: { fontWeight: '600' },
  display: { fontFamily: fontFamilies.display },
  background: { borderRadius: radii.full, backgroundColor: addOpacity(colors.background, 0.72) },
}));
