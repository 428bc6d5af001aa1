import { createBins, NOW_MS } from '@test/fixtures';

import { findPeakBin, getChartRange, getDisplayedKind, listChartSlots } from './kpChart';
import { HOUR_MS } from '../time/duration';

const getTime = (offsetHours) => NOW_MS + offsetHours * HOUR_MS;
const createQuietBins = (binCount, offsetHours) =>
  createBins(Array(binCount).fill(2), getTime(offsetHours));
const listSlots = (bins) => listChartSlots(bins, { startMs: NOW_MS, endMs: getTime(72) });

test.each([
  ['at the current bin when 24 or more remain', createQuietBins(33, -24), 0],
  ['earlier when only 17 bins remain', createQuietBins(25, -24), -21],
  ['72 hours before the end of a forecast that is over', createQuietBins(32, -120), -96],
  ['at the first bin when the clock is behind the forecast', createQuietBins(24, 240), 240],
])('the chart starts %s', (_name, bins, expectedOffsetHours) => {
  expect(getChartRange(bins, getTime(1))).toEqual({
    startMs: getTime(expectedOffsetHours),
    endMs: getTime(expectedOffsetHours + 72),
  });
});

test('a gap keeps its slot and differs from Kp 0', () => {
  const slots = listSlots([...createBins([0]), ...createBins([4], getTime(6))]);
  expect(slots.slice(0, 3).map(({ bin }) => bin?.kp)).toEqual([0, undefined, 4]);
});

test('the peak ignores a storm that is over', () => {
  expect(findPeakBin(listSlots(createBins([8, 3, 5])), getTime(3)).kp).toBe(5);
});

test('the peak is the first of equal bins', () => {
  expect(findPeakBin(listSlots(createBins([3, 5, 5])), NOW_MS).startUtc).toBe(getTime(3));
});

test('a future bin that NOAA labels estimated is displayed as predicted', () => {
  const [bin] = createBins([3], getTime(3));
  expect(getDisplayedKind({ ...bin, kind: 'estimated' }, NOW_MS)).toBe('predicted');
});
