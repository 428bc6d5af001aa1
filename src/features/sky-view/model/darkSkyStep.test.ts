import { getStepTimeMs } from '@/features/timeline/timelineSteps';
import { EDINBURGH, TROMSO } from '@test/fixtures';

import { findDarkSkyStep } from './darkSkyStep';

function findDarkSkyTime(observer, nowIso) {
  const nowMs = Date.parse(nowIso);
  return new Date(getStepTimeMs(findDarkSkyStep(observer, nowMs), nowMs)).toISOString();
}

test('on the equator at the equinox, it is the first hour after twilight ends at 19:19', () => {
  expect(findDarkSkyTime({ lat: 0, lon: 0 }, '2027-03-20T09:00Z')).toContain('03-20T20:00');
});

test('where twilight lasts all night, it is the hour nearest solar midnight', () => {
  expect(findDarkSkyTime(EDINBURGH, '2027-06-21T12:00Z')).toContain('06-22T00:00');
});

test('under the midnight sun there is no dark step', () => {
  expect(findDarkSkyStep(TROMSO, Date.parse('2027-06-21T12:00Z'))).toBeNull();
});
