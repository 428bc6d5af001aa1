import { MINUTE_MS } from '@/domain/time/duration';
import { createTimeFormatter } from '@/domain/time/timeFormatter';
import { NOW_MS } from '@test/fixtures';

import { formatChanceChanges, getHourLabels } from './stripText';

const OSLO_FORMATTER = createTimeFormatter('24h', 'Europe/Oslo', 'UTC');

function createSteps(chances) {
  return chances.map((chance, index) => ({ timeMs: NOW_MS + index * 30 * MINUTE_MS, chance }));
}

test.each([
  [3, ['19', '20']],
  [28, ['21', '00', '03', '06']],
  [48, ['00', '06', '12', '18']],
])('%p steps from 19:00 have the hour labels %p', (stepCount, expected) => {
  const labels = getHourLabels(createSteps(Array(stepCount).fill('high')), OSLO_FORMATTER);
  expect(labels.map(({ text }) => text)).toEqual(expected);
});

test('an hour label is centred under its cell', () => {
  expect(getHourLabels(createSteps(['high', 'high']), OSLO_FORMATTER)).toEqual([
    { text: '19', fraction: 0.25 },
  ]);
});

test('an hour label falls between two cells in a zone with a 45-minute offset', () => {
  const formatter = createTimeFormatter('24h', 'Asia/Kathmandu', 'UTC');
  expect(getHourLabels(createSteps(['none', 'none']), formatter)).toEqual([
    { text: '00', fraction: 0.5 },
  ]);
});

test('the spoken summary names each change of chance', () => {
  const steps = createSteps(['none', 'high', 'high', 'unknown']);
  expect(formatChanceChanges(steps, OSLO_FORMATTER)).toBe(
    'No chance from 19:00. High chance from 19:30. No forecast from 20:30.',
  );
});
