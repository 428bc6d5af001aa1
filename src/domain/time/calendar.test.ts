import { addDays, getCalendarDate, getDayRange } from './calendar';
import { HOUR_MS } from './duration';

test.each([
  ['2022-09-24', 24],
  ['2022-09-25', 23],
  ['2027-04-04', 25],
])('%s in Auckland lasts %d hours', (date, expectedHours) => {
  const { startMs, endMs } = getDayRange(date, 'Pacific/Auckland');
  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
});

test('the calendar date depends on the time zone', () => {
  expect(getCalendarDate(Date.parse('2027-01-01T03:00Z'), 'America/Anchorage')).toBe('2026-12-31');
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});
