import { Observer, SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';
import { expectTime } from '@test/expectTime';
import { NOW_MS, TROMSO } from '@test/fixtures';

import { CELESTIAL_BODIES, getBodyName } from './celestialBody';
import { findNextRiseSetEvent, findRiseSetEvents, findTransits, isAboveHorizon } from './riseSet';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/duration';

const BOSTON = { lat: 42.3333, lon: -71.0833 };
const VEGA = { raDeg: 279.23, decDeg: 38.78 };
const arbitraryStart = fc
  .integer({ min: 0, max: 3650 })
  .map((dayCount) => NOW_MS + dayCount * DAY_MS);

function getUtcDay(date) {
  return [Date.parse(date), Date.parse(date) + DAY_MS];
}

function findRiseTimes(target, position, date) {
  return findRiseSetEvents(target, position, ...getUtcDay(date))
    .filter(({ kind }) => kind === 'rise')
    .map(({ timeMs }) => timeMs);
}

describe('findRiseSetEvents', () => {
  test('finds two sunrises in a day at the edge of polar day', () => {
    expect(findRiseTimes('sun', { lat: 69.6492, lon: 18.9553 }, '2023-05-13')).toEqual([
      expectTime('2023-05-13T00:04Z'),
      expectTime('2023-05-13T23:56Z'),
    ]);
  });

  test('finds two moonrises in a day at 80° N', () => {
    expect(findRiseTimes('moon', { lat: 80, lon: 130 }, '2034-01-25')).toEqual([
      expectTime('2034-01-25T00:41Z'),
      expectTime('2034-01-25T23:45Z'),
    ]);
  });

  test('finds the set and rise of a planet', () => {
    expect(findRiseSetEvents('venus', BOSTON, ...getUtcDay('1988-03-20'))).toEqual([
      { kind: 'set', timeMs: expectTime('1988-03-20T02:55Z') },
      { kind: 'rise', timeMs: expectTime('1988-03-20T12:25Z') },
    ]);
  });

  test('finds one sunrise at the North Pole, two days before the March equinox', () => {
    const range = [Date.parse('2024-03-10'), Date.parse('2024-03-30')];
    expect(findRiseSetEvents('sun', { lat: 90, lon: 0 }, ...range)).toEqual([
      { kind: 'rise', timeMs: expectTime('2024-03-18T00:30Z', HOUR_MS) },
    ]);
  });

  test('separates the rises of a star by a sidereal day', () => {
    const [first, second] = ['2027-01-10', '2027-01-11'].flatMap((date) =>
      findRiseTimes(VEGA, BOSTON, date),
    );
    expect(Math.abs(second - first - 86_164_100)).toBeLessThan(2000);
  });

  test('is within 2 minutes of the search of astronomy-engine up to 85° latitude', () => {
    const arbitraryBody = fc.constantFrom(...CELESTIAL_BODIES);
    const arbitraryObserver = arbitraryPosition.filter(({ lat }) => Math.abs(lat) <= 85);
    fc.assert(
      fc.property(arbitraryBody, arbitraryObserver, arbitraryStart, (body, position, startMs) => {
        const observer = new Observer(position.lat, position.lon, 0);
        const expected = SearchRiseSet(getBodyName(body), observer, 1, new Date(startMs), 1);
        const events = findRiseSetEvents(body, position, startMs, startMs + DAY_MS);
        const riseMs = events.find(({ kind }) => kind === 'rise')?.timeMs ?? null;
        expect(riseMs).toEqual(expected && expectTime(expected.date.toISOString()));
      }),
    );
  });

  test('returns events that agree with isAboveHorizon anywhere', () => {
    fc.assert(
      fc.property(arbitraryPosition, arbitraryStart, (position, startMs) => {
        for (const event of findRiseSetEvents('moon', position, startMs, startMs + DAY_MS)) {
          expect(isAboveHorizon('moon', position, event.timeMs + 3 * MINUTE_MS)).toBe(
            event.kind === 'rise',
          );
        }
      }),
    );
  });
});

test('findTransits gives the time and elevation of the meridian passage', () => {
  expect(findTransits('venus', BOSTON, ...getUtcDay('1988-03-20'))).toEqual([
    { timeMs: expectTime('1988-03-20T19:41Z'), elevationDeg: expect.closeTo(66.4, 0) },
  ]);
});

describe('findNextRiseSetEvent', () => {
  test('returns null for a circumpolar star', () => {
    expect(findNextRiseSetEvent(VEGA, TROMSO, NOW_MS)).toBeNull();
  });

  test.each(CELESTIAL_BODIES)('skips no event of %s at 84° N', (body) => {
    const position = { lat: 84, lon: -30 };
    const expected = findRiseSetEvents(body, position, NOW_MS, NOW_MS + 366 * DAY_MS).at(0);
    expect(findNextRiseSetEvent(body, position, NOW_MS)).toEqual(expected ?? null);
  });
});

test('a latitude of NaN throws instead of giving no event', () => {
  expect(() => findRiseSetEvents('sun', { lat: NaN, lon: 0 }, 0, 1)).toThrow('lat must be finite');
});
