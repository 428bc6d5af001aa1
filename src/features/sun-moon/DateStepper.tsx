import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useNativeViews } from '@/components/NativeViewsContext';
import { addDays, addYears, type CalendarDate, formatCalendarDate } from '@/domain/time/calendar';
import { radii, spacing } from '@/theme/tokens';

interface DateStepperProps {
  date: CalendarDate;
  today: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
}

/** Selects a date within a year of `today`. */
export function DateStepper({ date, today, onDateChange }: DateStepperProps) {
  const { DatePicker } = useNativeViews();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const minDate = addYears(today, -1);
  const maxDate = addYears(today, 1);
  const dateText = formatCalendarDate(date);
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        disabled={date <= minDate}
        onPress={() => onDateChange(addDays(date, -1))}
      />
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={dateText}
        aria-label={`${dateText}. Choose date`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.dateButton}
      />
      <IconButton
        icon="chevron-forward"
        label="Next day"
        disabled={date >= maxDate}
        onPress={() => onDateChange(addDays(date, 1))}
      />
      {isPickerOpen && (
        <DatePicker
          date={date}
          minDate={minDate}
          maxDate={maxDate}
          onPick={onDateChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dateButton: {
    flex: 1,
    paddingVertical: 0,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
