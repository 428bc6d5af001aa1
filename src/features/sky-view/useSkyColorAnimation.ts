import { useAnimatedReaction, useDerivedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TRANSITION_DURATION_MS = 900;

/** Eases towards `elevationDeg`, so that a jump in time passes through every color of twilight. */
export function useSkyColorAnimation(
  elevationDeg: number,
  onChange: (elevationDeg: number) => void,
): void {
  const animatedElevation = useDerivedValue(() =>
    withTiming(elevationDeg, { duration: TRANSITION_DURATION_MS }),
  );
  // Reading a shared value in the frame loop would block on the UI thread, so it is pushed instead.
  useAnimatedReaction(
    () => animatedElevation.get(),
    (value) => scheduleOnRN(onChange, value),
  );
}
