import { HOUR_MS } from '@/domain/time/duration';
import { createTimeFormatter } from '@/domain/time/timeFormatter';
import { NOW_MS } from '@test/fixtures';

import { getDayLabels } from './chartScale';

function getLabelsFrom(startMs, timeZone) {
  const range = { startMs, endMs: startMs + 72 * HOUR_MS };
  return getDayLabels(range, startMs, createTimeFormatter('24h', timeZone, 'UTC'));
}

test('the days are those of the observer, where it is already Monday', () => {
  const labels = getLabelsFrom(NOW_MS, 'Australia/Hobart');
  expect(labels.map(({ text }) => text)).toEqual(['Today', 'Tue', 'Wed', 'Thu']);
});

test('the day on which daylight saving starts spans 23 hours', () => {
  const [, sunday, monday] = getLabelsFrom(Date.parse('2027-03-27T18:00Z'), 'Europe/Oslo');
  expect(monday.startMs - sunday.startMs).toBe(23 * HOUR_MS);
});
