import type { ViewProps } from 'react-native';

/** Props that make a view one screen reader element, which a swipe steps up or down. */
export function createAdjustableProps(
  label: string,
  valueText: string,
  onStep: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
