import { createTimeFormatter } from './timeFormatter';

const timeMs = Date.parse('2027-02-16T02:22:00Z');

test('formats an instant in the given zone, not the device zone', () => {
  const formatter = createTimeFormatter('24h', 'America/Anchorage', 'Europe/Berlin');
  expect(formatter.formatDateTime(timeMs)).toBe('Mon 15 Feb, 17:22');
});

test('uses AM and PM for the 12-hour clock', () => {
  expect(createTimeFormatter('12h', 'UTC', 'UTC').formatTime(timeMs)).toBe('2:22\u00a0AM');
});

test.each([
  ['America/Anchorage', 'AKST'],
  ['Asia/Krasnoyarsk', 'UTC+07:00'],
  ['Europe/Oslo', null],
])('on a device in Berlin, the zone name of %s is %s', (timeZone, expected) => {
  const formatter = createTimeFormatter('24h', timeZone, 'Europe/Berlin');
  expect(formatter.formatZoneName(timeMs)).toBe(expected);
});
