import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import type { TimeRange } from './duration';

/** A date without a time zone, as "YYYY-MM-DD". Such strings sort chronologically. */
export type CalendarDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';

export function getCalendarDate(timeMs: number, timeZone: string): CalendarDate {
  return moment.tz(timeMs, timeZone).format(DATE_FORMAT);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Local midnight to the next local midnight: 23 or 25 hours when daylight saving changes. */
export function getDayRange(date: CalendarDate, timeZone: string): TimeRange {
  return {
    startMs: moment.tz(date, timeZone).valueOf(),
    endMs: moment.tz(addDays(date, 1), timeZone).valueOf(),
  };
}

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** 29 February becomes the 28th in a common year. */
export function addYears(date: CalendarDate, yearCount: number): CalendarDate {
  return moment.utc(date).add(yearCount, 'years').format(DATE_FORMAT);
}

/** The instant at which clocks in `timeZone` show `hour` on `date`; 24 is the next midnight. */
export function getTimeAtHour(date: CalendarDate, hour: number, timeZone: string): number {
  return moment.tz(date, timeZone).hour(hour).valueOf();
}

/** For example "Thu 21 Oct 2027". */
export function formatCalendarDate(date: CalendarDate): string {
  return moment.utc(date).format('ddd D MMM YYYY');
}
