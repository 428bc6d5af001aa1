import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { CalendarDate } from '@/domain/time/calendar';
import { useTheme } from '@/theme/ThemeContext';

import { Button } from './Button';
import type { DatePickerProps } from './NativeViewsContext';
import { Sheet } from './Sheet';

/** It stays open after a pick, because its month and year wheels report each turn as one. */
export function IosDatePicker({ onPick, onClose, ...dates }: DatePickerProps) {
  const { colors } = useTheme();
  return (
    <Sheet title="Choose date" onClose={onClose}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <DateTimePicker
          {...getDateProps(dates)}
          display="inline"
          themeVariant="dark"
          accentColor={colors.accent}
          onValueChange={(_event, value) => onPick(convertToCalendarDate(value))}
        />
      </ScrollView>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

/** Opens the dialog once. The library's component resets it whenever a callback changes. */
export function AndroidDatePicker({ onPick, onClose, ...dates }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getDateProps(dates),
      onValueChange: (_event, value) => {
        onPick(convertToCalendarDate(value));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

// Android's dialog applies its limits in the device's zone whatever `timeZoneName` says, so both
// pickers work in that zone and only the year, month and day cross this boundary.
function getDateProps({ date, minDate, maxDate }: Omit<DatePickerProps, 'onPick' | 'onClose'>) {
  return {
    value: convertToDeviceNoon(date),
    minimumDate: convertToDeviceNoon(minDate),
    maximumDate: convertToDeviceNoon(maxDate),
  };
}

function convertToDeviceNoon(date: CalendarDate): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

function convertToCalendarDate(value: Date): CalendarDate {
  return [value.getFullYear(), value.getMonth() + 1, value.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

const styles = StyleSheet.create({ content: { alignItems: 'center' } });
