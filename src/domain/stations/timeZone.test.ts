import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';
import { EDINBURGH, FAIRBANKS, HOBART, TROMSO } from '@test/fixtures';

import { findTimeZone } from './timeZone';
import { isKnownTimeZone } from '../time/calendar';

test.each([TROMSO, EDINBURGH, FAIRBANKS, HOBART])('$name lies in $timeZone', (location) => {
  expect(findTimeZone(location)).toBe(location.timeZone);
});

test('every position has a zone that the app can format', () => {
  fc.assert(fc.property(arbitraryPosition, (position) => isKnownTimeZone(findTimeZone(position))));
});
