import { LONGYEARBYEN, TROMSO } from '@test/fixtures';

import { findDarkIntervals } from './darkIntervals';
import { getDayRange } from '../time/calendar';

test('an equinox night on the equator lasts from civil dusk to civil dawn', () => {
  // Solar noon is at 00:07 UTC, and the Sun is 6° below the horizon 6 h 24 min from it.
  expect(findDarkIntervals({ lat: 0, lon: 180 }, getDayRange('2027-03-20', 'UTC'))).toEqual([
    { startMs: Date.parse('2027-03-20T06:30Z'), endMs: Date.parse('2027-03-20T17:45Z') },
  ]);
});

test('the midnight sun leaves no dark interval', () => {
  expect(findDarkIntervals(TROMSO, getDayRange('2027-06-21', 'UTC'))).toEqual([]);
});

test('polar night is one dark interval', () => {
  const range = getDayRange('2026-12-21', 'UTC');
  expect(findDarkIntervals(LONGYEARBYEN, range)).toEqual([range]);
});
