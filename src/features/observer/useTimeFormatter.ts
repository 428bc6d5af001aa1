import { useMemo } from 'react';

import { createTimeFormatter, type TimeFormatter } from '@/domain/time/timeFormatter';
import { selectDeviceTimeZone } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { selectClockFormat } from '@/state/settings';

/** Formats in the user's clock format and in `timeZone`, which defaults to the device's. */
export function useTimeFormatter(timeZone?: string): TimeFormatter {
  const clock = useAppSelector(selectClockFormat);
  const deviceTimeZone = useAppSelector(selectDeviceTimeZone);
  return useMemo(
    () => createTimeFormatter(clock, timeZone ?? deviceTimeZone, deviceTimeZone),
    [clock, timeZone, deviceTimeZone],
  );
}
