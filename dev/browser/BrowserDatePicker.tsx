import { Button } from '@/components/Button';
import type { DatePickerProps } from '@/components/NativeViewsContext';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/theme/tokens';

export function BrowserDatePicker({ date, minDate, maxDate, onPick, onClose }: DatePickerProps) {
  return (
    <Sheet title="Choose date" onClose={onClose}>
      <input
        type="date"
        aria-label="Date"
        required
        defaultValue={date}
        min={minDate}
        max={maxDate}
        onChange={({ target }) => target.validity.valid && onPick(target.value)}
        style={{ colorScheme: 'dark', fontSize: 18, padding: spacing.md, marginBottom: spacing.lg }}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
