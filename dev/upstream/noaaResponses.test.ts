import fc from 'fast-check';

import { parseKpForecast } from '@/domain/forecast/parseKpForecast';
import { parseOutlook } from '@/domain/forecast/parseOutlook';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { createBins, NOW_MS } from '@test/fixtures';

import { shiftRecordedBins } from './kpSeries';
import { createKpForecastResponse, createOutlookResponse } from './noaaResponses';

const arbitraryTimeMs = fc.nat(366 * 24 * 60).map((minutes) => NOW_MS + minutes * 60_000);

test('the sample forecast has 24 bins and starts at the current bin, at any time', () => {
  fc.assert(
    fc.property(arbitraryTimeMs, (nowMs) => {
      const bins = parseKpForecast(createKpForecastResponse(nowMs), nowMs);
      expect(bins).toHaveLength(24);
      expect(bins[0].startUtc).toBeLessThanOrEqual(nowMs);
      expect(bins[0].endUtc).toBeGreaterThan(nowMs);
    }),
  );
});

test('the sample storm peaks at G2 within 12 hours', () => {
  const bins = parseKpForecast(createKpForecastResponse(NOW_MS), NOW_MS);
  const [peakBin] = bins.sort((first, second) => second.kp - first.kp);
  expect(peakBin.kp).toBe(5.67);
  expect(peakBin.endUtc).toBeLessThanOrEqual(NOW_MS + 12 * HOUR_MS);
});

test('the outlook agrees with the Kp forecast, at any time', () => {
  fc.assert(
    fc.property(arbitraryTimeMs, (nowMs) => {
      const forecastBins = parseKpForecast(createKpForecastResponse(nowMs), nowMs);
      const outlookBins = parseOutlook(createOutlookResponse(nowMs), nowMs)
        .bins.filter((bin) => bin.endUtc > nowMs)
        .map(({ startUtc, kp }) => ({ startUtc, kp }));
      expect(outlookBins.length).toBeGreaterThanOrEqual(16);
      expect(forecastBins.slice(0, outlookBins.length)).toMatchObject(outlookBins);
    }),
  );
});

test.each([
  ['its first estimated bin', ['observed', 'estimated', 'estimated', 'predicted']],
  [
    'the bin after its last observed one, when none is estimated',
    ['observed', null, null, 'predicted'],
  ],
])('a recording is shifted so that the present is %s', (_description, kinds) => {
  const recordedBins = createBins([1, 2, 3, 4], NOW_MS - 90 * DAY_MS)
    .map((bin, index) => ({ ...bin, kind: kinds[index] }))
    .filter((bin) => bin.kind !== null);
  expect(shiftRecordedBins(recordedBins, NOW_MS + HOUR_MS).get(NOW_MS + 6 * HOUR_MS)).toBe(4);
});
