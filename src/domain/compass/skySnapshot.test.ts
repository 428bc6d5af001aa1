import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';
import { HOBART, TROMSO } from '@test/fixtures';

import { computeSkySnapshot } from './skySnapshot';
import { formatCompassHeadline, formatPlotSummary } from './snapshotText';

function createSnapshot(position, isoTime, kp, model = 'kpBoundary') {
  return computeSkySnapshot(position, { model, kp, timeMs: Date.parse(isoTime), epochYear: 2026 });
}

test('has the glow while there is a chance', () => {
  expect(createSnapshot(TROMSO, '2026-12-21T22:00Z', 4).aurora.glow).not.toBeNull();
});

test('has no glow under the midnight sun', () => {
  expect(createSnapshot(TROMSO, '2026-06-21T22:00Z', 4).aurora.glow).toBeNull();
});

test('does not repeat the Zhang-Paxton band as its own glow', () => {
  expect(createSnapshot(TROMSO, '2026-12-21T22:00Z', 4, 'zhangPaxton').aurora.glow).toBeNull();
});

test('says that the midnight sun is too bright', () => {
  const { aurora } = createSnapshot(TROMSO, '2026-06-21T22:00Z', 4);
  expect(formatCompassHeadline(aurora, 'metric')).toEqual({
    title: 'No chance',
    detail: 'Oval overhead, but too bright to see.',
  });
});

test('tells Hobart to look south', () => {
  const { aurora } = createSnapshot(HOBART, '2026-06-21T14:00Z', 7);
  expect(formatCompassHeadline(aurora, 'metric').detail).toMatch(/Look (low in the )?south/);
});

test('does not put a band that stands high on the horizon', () => {
  const { aurora } = createSnapshot(TROMSO, '2027-01-15T17:00Z', 4);
  expect(formatCompassHeadline(aurora, 'metric').detail).toMatch(/^Oval in the northern sky\./);
});

test('names the brightest side of a band that is overhead', () => {
  const { aurora } = createSnapshot(TROMSO, '2027-01-15T22:00Z', 6);
  expect(formatCompassHeadline(aurora, 'metric').detail).toBe(
    'Oval overhead. The glow is brightest to the south.',
  );
});

test('the summary has only finite figures at any position', () => {
  fc.assert(
    fc.property(arbitraryPosition, fc.integer({ min: 0, max: 9 }), (position, kp) => {
      const snapshot = createSnapshot(position, '2026-12-21T22:00Z', kp);
      expect(formatPlotSummary(snapshot, 'metric')).not.toMatch(/NaN|Infinity|undefined/);
    }),
  );
});
