import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { selectCurrentYear } from '@/state/clock';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectEpochYear, updateSettings } from '@/state/settings';

/** Marks a screen whose oval uses another year's magnetic field. Pressing it resets the year. */
export function EpochChip() {
  const dispatch = useAppDispatch();
  const epochYear = useAppSelector(selectEpochYear);
  const currentYear = useAppSelector(selectCurrentYear);
  if (epochYear === currentYear) return null;
  return (
    <Touchable
      accessibilityHint="Returns to this year’s magnetic field"
      onPress={() => dispatch(updateSettings({ epochYear: null }))}
    >
      <Pill icon="close-circle" color="accent" label={`Magnetic field of ${epochYear}`} />
    </Touchable>
  );
}
