import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { useIsScreenVisible } from '@/components/useIsScreenVisible';
import { SECOND_MS } from '@/domain/time/duration';
import { useTheme } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

const POINTS_PER_SECOND = 36;
const START_DELAY_MS = 2 * SECOND_MS;
/** iOS leaves a text view blank when it is wider than a GPU texture, so the line is split. */
const SEGMENT_PATTERN = /\S.{0,80}\S*/g;

/** One line of text that scrolls in a loop. With motion reduced it is truncated instead. */
export function Marquee({ text }: { text: string }) {
  const isMotionReduced = useReducedMotion();
  if (!isMotionReduced) return <ScrollingText text={text} />;
  return (
    <AppText numberOfLines={1} style={[styles.staticLine, styles.text]}>
      {text}
    </AppText>
  );
}

function ScrollingText({ text }: { text: string }) {
  const { background } = useTheme().colors;
  const transparentBackground = addOpacity(background, 0);
  const isVisible = useIsScreenVisible();
  const [lineWidth, setLineWidth] = useState(0);
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useEffect(() => {
    if (!isVisible || lineWidth === 0) return;
    const duration = (lineWidth / POINTS_PER_SECOND) * SECOND_MS;
    const scroll = withTiming(-lineWidth, { duration, easing: Easing.linear });
    offsetX.set(0);
    offsetX.set(withDelay(START_DELAY_MS, withRepeat(scroll, -1)));
    return () => cancelAnimation(offsetX);
  }, [isVisible, lineWidth, offsetX]);

  const segments = text.match(SEGMENT_PATTERN)?.map((segment, index) => (
    <AppText key={index} style={styles.text}>
      {segment}
    </AppText>
  ));

  // The scroll view gives the line an unbounded width. The second copy follows the first in.
  return (
    <View style={styles.viewport}>
      <ScrollView horizontal scrollEnabled={false} showsHorizontalScrollIndicator={false}>
        <Animated.View style={[styles.row, offsetStyle]}>
          <View
            style={styles.line}
            onLayout={({ nativeEvent }) => setLineWidth(nativeEvent.layout.width)}
          >
            {segments}
          </View>
          <View style={styles.line}>{segments}</View>
        </Animated.View>
      </ScrollView>
      <LinearGradient
        colors={[background, transparentBackground, transparentBackground, background]}
        locations={[0, 0.025, 0.88, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, pointerEvents: 'none' },
  staticLine: { flex: 1, marginLeft: spacing.sm, marginRight: spacing.lg },
  row: { flexDirection: 'row', paddingLeft: spacing.sm },
  line: { flexDirection: 'row', gap: 4, minWidth: 360, paddingRight: 64 },
  text: { fontSize: 13 },
});
