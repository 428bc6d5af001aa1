import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { createBins, NOW_MS } from '@test/fixtures';

import { getTimelineKp } from './timelineKp';
import {
  formatOffset,
  getStepOffsetMs,
  getStepTimeMs,
  getTrackFraction,
  LAST_STEP_INDEX,
} from './timelineSteps';

test('steps are 15 minutes up to +6 hours, then hourly up to +72', () => {
  const stepMinutes = Array.from(
    { length: LAST_STEP_INDEX },
    (_, index) => (getStepOffsetMs(index + 1) - getStepOffsetMs(index)) / MINUTE_MS,
  );
  expect(stepMinutes).toEqual([...Array(24).fill(15), ...Array(66).fill(60)]);
});

test('a future step falls on a quarter hour', () => {
  expect(getStepTimeMs(16, Date.parse('2027-10-21T17:14:20Z'))).toBe(
    Date.parse('2027-10-21T21:15:00Z'),
  );
});

test.each([0, 10, 24, 50, 90])('the bars put the time of step %d under the thumb', (stepIndex) => {
  expect(getTrackFraction(getStepOffsetMs(stepIndex))).toBeCloseTo(stepIndex / 90);
});

test.each([
  [0.75, '+45 min'],
  [2.25, '+2 h 15 min'],
  [28, '+1 d 4 h'],
  [48, '+2 d'],
])('an offset of %d hours reads "%s"', (hours, expected) => {
  expect(formatOffset(hours * HOUR_MS)).toBe(expected);
});

test('the oval gets the interpolated Kp and the label that of the bin', () => {
  expect(getTimelineKp(createBins([2, 6]), NOW_MS + 3 * HOUR_MS)).toEqual({
    coverage: 'forecast',
    ovalKp: 4,
    binKp: 6,
  });
});

test('Kp 0 is a forecast', () => {
  expect(getTimelineKp(createBins([0]), NOW_MS)).toMatchObject({ coverage: 'forecast', ovalKp: 0 });
});

test('past the last bin, the oval keeps the last Kp', () => {
  expect(getTimelineKp(createBins([2, 6]), NOW_MS + 6 * HOUR_MS)).toEqual({
    coverage: 'beyond',
    ovalKp: 6,
  });
});

test('a missing bin gives no oval', () => {
  const [first, , third] = createBins([2, 3, 4]);
  expect(getTimelineKp([first, third], NOW_MS + 4 * HOUR_MS)).toEqual({
    coverage: 'gap',
    ovalKp: null,
  });
});
