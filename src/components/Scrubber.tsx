import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/domain/math';

import { createAdjustableProps } from './createAdjustableProps';

/** A drag must go this far sideways first, so that a vertical one scrolls the screen. */
const ACTIVATION_DISTANCE = 6;

interface ScrubberProps {
  label: string;
  /** Spoken for `index`. */
  valueText: string;
  index: number;
  count: number;
  /** How far a screen reader's swipe moves `index`. */
  accessibilityStep?: number;
  onIndexChange: (index: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes a chart adjustable: a tap or drag picks one of `count` equal columns of its width. */
export function Scrubber({
  label,
  valueText,
  index,
  count,
  accessibilityStep = 1,
  onIndexChange,
  style,
  children,
}: ScrubberProps) {
  const [width, setWidth] = useState(1);
  const selectIndex = (nextIndex: number) => onIndexChange(clamp(nextIndex, 0, count - 1));
  const selectColumn = ({ x }: { x: number }) => selectIndex(Math.floor((x / width) * count));

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .withTestId(label)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(selectColumn)
      .onUpdate(selectColumn),
    Gesture.Tap().runOnJS(true).maxDistance(ACTIVATION_DISTANCE).onStart(selectColumn),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...createAdjustableProps(label, valueText, (direction) =>
          selectIndex(index + direction * accessibilityStep),
        )}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={style}
      >
        <View aria-hidden>{children}</View>
      </View>
    </GestureDetector>
  );
}
