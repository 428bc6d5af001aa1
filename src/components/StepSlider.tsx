import Slider from '@react-native-community/slider';
import { type AccessibilityActionEvent, Platform, StyleSheet, View } from 'react-native';

import { clamp } from '@/domain/math';
import { useTheme } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

const THUMB_SIZE = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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
  const adjustValue = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) =>
    onValueChange(clamp(value + (actionName === 'increment' ? 1 : -1), min, max));

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
    >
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
