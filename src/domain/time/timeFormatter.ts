import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import type { ClockFormat } from '../settings/settings';

/** Formats instants in one time zone and clock format. */
export interface TimeFormatter {
  timeZone: string;
  /** "21:15" or "9:15 PM" */
  formatTime: (timeMs: number) => string;
  /** "21:00–02:00" */
  formatTimeRange: (startMs: number, endMs: number) => string;
  /** "21" or "9 PM" */
  formatHour: (timeMs: number) => string;
  /** "Thursday" */
  formatWeekday: (timeMs: number) => string;
  /** "Thu 21 Oct" */
  formatDate: (timeMs: number) => string;
  /** "21 Oct 2027" */
  formatDateWithYear: (timeMs: number) => string;
  /** "Thu 21 Oct, 21:15" */
  formatDateTime: (timeMs: number) => string;
  /** "AKST" or "UTC+07:00"; null when the device's clock shows the same time. */
  formatZoneName: (timeMs: number) => string | null;
}

export function createTimeFormatter(
  clock: ClockFormat,
  timeZone: string,
  deviceTimeZone: string,
): TimeFormatter {
  const timePattern = clock === '24h' ? 'HH:mm' : 'h:mm\u00a0A';
  const formatWithPattern = (timeMs: number, pattern: string) =>
    moment.tz(timeMs, timeZone).format(pattern);

  return {
    timeZone,
    formatTime: (timeMs) => formatWithPattern(timeMs, timePattern),
    formatTimeRange: (startMs, endMs) =>
      `${formatWithPattern(startMs, timePattern)}–${formatWithPattern(endMs, timePattern)}`,
    formatHour: (timeMs) => formatWithPattern(timeMs, clock === '24h' ? 'HH' : 'h\u00a0A'),
    formatWeekday: (timeMs) => formatWithPattern(timeMs, 'dddd'),
    formatDate: (timeMs) => formatWithPattern(timeMs, 'ddd D MMM'),
    formatDateWithYear: (timeMs) => formatWithPattern(timeMs, 'D MMM YYYY'),
    formatDateTime: (timeMs) => formatWithPattern(timeMs, `ddd D MMM, ${timePattern}`),
    formatZoneName: (timeMs) => {
      const offset = formatWithPattern(timeMs, 'Z');
      if (offset === moment.tz(timeMs, deviceTimeZone).format('Z')) return null;
      const abbreviation = formatWithPattern(timeMs, 'z');
      return /^[A-Z]/.test(abbreviation) ? abbreviation : `UTC${offset}`;
    },
  };
}
