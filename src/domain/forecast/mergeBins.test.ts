import { createBins, NOW_MS } from '@test/fixtures';

import { KP_BIN_MS } from './kp';
import { fillMissingBins, mergeBins } from './mergeBins';
import { DAY_MS } from '../time/duration';

const getKpValues = (bins) => bins.map((bin) => bin.kp);

describe('mergeBins', () => {
  test('replaces cached bins that the response repeats', () => {
    const merged = mergeBins(createBins([1, 2, 3]), createBins([0, 6, 7], NOW_MS + KP_BIN_MS));
    expect(getKpValues(merged)).toEqual([1, 0, 6, 7]);
  });

  test('keeps a cached bin that the response omits', () => {
    const [first, , third] = createBins([5, 6, 7]);
    expect(getKpValues(mergeBins(createBins([1, 2, 3]), [first, third]))).toEqual([5, 2, 7]);
  });

  test('keeps the cache when the response is empty', () => {
    expect(getKpValues(mergeBins(createBins([1, 2]), []))).toEqual([1, 2]);
  });

  test('keeps all 81 bins of a full response', () => {
    expect(mergeBins([], createBins(Array(81).fill(2)))).toHaveLength(81);
  });

  test('holds 11 days of bins after a year of daily responses', () => {
    let cachedBins = [];
    for (let day = 0; day < 365; day++) {
      cachedBins = mergeBins(cachedBins, createBins(Array(81).fill(2), NOW_MS + day * DAY_MS));
    }
    expect(cachedBins).toHaveLength(88);
  });

  test('drops a cached bin that is dated far after the response', () => {
    const merged = mergeBins(createBins([9], NOW_MS + 365 * DAY_MS), createBins([1, 2]));
    expect(getKpValues(merged)).toEqual([1, 2]);
  });
});

describe('fillMissingBins', () => {
  test('takes only the missing bins from the outlook', () => {
    const [first, , third] = createBins([0, 2, 3]);
    const filled = fillMissingBins([first, third], createBins([5, 6, 7, 8]));
    expect(getKpValues(filled)).toEqual([0, 6, 3, 8]);
  });

  test('leaves a gap that the outlook does not cover', () => {
    const [first, , third] = createBins([1, 2, 3]);
    expect(fillMissingBins([first], [third])).toEqual([first, third]);
  });
});
