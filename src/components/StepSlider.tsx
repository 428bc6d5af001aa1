import Slider from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';

import { clamp } from '@/domain/math';
import { useTheme } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { createAdjustableProps } from './createAdjustableProps';

const THUMB_SIZE = 20;

/** From each end of the slider to the centre of the thumb there. Android's SeekBar is padded. */
export const SLIDER_TRACK_INSET = Platform.OS === 'android' ? 16 : THUMB_SIZE / 2;

interface StepSliderProps {
  label: string;
  /** What a screen reader says for `value`. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  onValueChange: (value: number) => void;
}

/** A slider over whole numbers. The native one would speak a percentage, so its parent speaks. */
export function StepSlider({ label, valueText, value, min, max, onValueChange }: StepSliderProps) {
  const { colors } = useTheme();
  const stepValue = (direction: number) => onValueChange(clamp(value + direction, min, max));

  return (
    <View {...createAdjustableProps(label, valueText, stepValue)}>
      <Slider
        aria-hidden
        importantForAccessibility="no"
        tapToSeek
        step={1}
        value={value}
        minimumValue={min}
        maximumValue={max}
        thumbSize={THUMB_SIZE}
        thumbTintColor={colors.accentHighlight}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={addOpacity(colors.textSecondary, 0.3)}
        style={styles.slider}
        onValueChange={(newValue) => onValueChange(Math.round(newValue))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // This styles a wrapper. The native view in it has a fixed height on iOS and stretches elsewhere.
  slider: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: Platform.OS === 'ios' ? 'center' : 'stretch',
  },
});
