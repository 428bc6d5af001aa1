import { formatDarkMoonlessHours } from './darknessText';
import { HOUR_MS } from '../time/duration';
import { createTimeFormatter } from '../time/timeFormatter';

function createRange([startHour, endHour]) {
  return { startMs: startHour * HOUR_MS, endMs: endHour * HOUR_MS };
}

function formatHours(hourRanges) {
  const day = {
    darkMoonlessIntervals: hourRanges.map(createRange),
    twilightIntervals: [{ ...createRange([0, 24]), phase: 'night' }],
  };
  return formatDarkMoonlessHours(day, createTimeFormatter('24h', 'UTC', 'UTC'));
}

const MORNING = [0, 3];
const EVENING = [18, 20.5];
const LATE_EVENING = [21, 24];

test.each([
  ['18:00–20:30', [EVENING]],
  ['From 21:00', [LATE_EVENING]],
  ['Until 03:00 and from 21:00', [MORNING, LATE_EVENING]],
  ['Until 03:00 and 18:00–20:30', [MORNING, EVENING]],
])('formats the intervals as "%s"', (expected, hourRanges) => {
  expect(formatHours(hourRanges).headlineParts.join(' ')).toBe(expected);
});

test('totals the intervals', () => {
  expect(formatHours([MORNING, EVENING]).detail).toMatch(/^5 h 30 min /);
});
