import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';
import { expectTime } from '@test/expectTime';
import { EDINBURGH, FAIRBANKS, LONGYEARBYEN } from '@test/fixtures';

import { getHorizontalPosition } from './positions';
import { computeSunMoonDay } from './sunMoonDay';
import { addDays, getCalendarDate, getDayRange } from '../time/calendar';
import { DAY_MS, HOUR_MS } from '../time/duration';

const WELLINGTON = { lat: -41.29, lon: 174.78, timeZone: 'Pacific/Auckland' };

function computeLocalDay(observer, date) {
  return computeSunMoonDay(observer, getDayRange(date, observer.timeZone));
}

test('the Sun is up all day at 78° N in June', () => {
  expect(computeLocalDay(LONGYEARBYEN, '2027-06-21').sun.allDay).toMatchObject({
    state: 'up',
    nextEvent: { kind: 'set' },
  });
});

test('polar night is down all day, with the date of the next sunrise', () => {
  const observer = { lat: 69.1, lon: 18.1, timeZone: 'UTC' };
  const { allDay } = computeLocalDay(observer, '2019-12-25').sun;
  expect(allDay).toMatchObject({ state: 'down', nextEvent: { kind: 'rise' } });
  expect(getCalendarDate(allDay.nextEvent.timeMs, 'UTC')).toBe('2020-01-12');
});

test('a day with a moonset and no moonrise is not down all day', () => {
  const observer = { lat: -34.778, lon: -58.382, timeZone: 'Etc/GMT+3' };
  const { events, allDay } = computeLocalDay(observer, '2017-11-08').moon;
  expect(events).toEqual([{ kind: 'set', timeMs: expectTime('2017-11-08T09:51-03:00') }]);
  expect(allDay).toBeNull();
});

test.each([
  ['2022-09-24', '06:08+12:00'],
  ['2022-09-25', '07:06+13:00'],
])('the Sun rises in Wellington on %s at %s', (date, time) => {
  expect(computeLocalDay(WELLINGTON, date).sun.events[0].timeMs).toEqual(
    expectTime(`${date}T${time}`),
  );
});

test('the curve spans 23 hours on the day daylight saving starts', () => {
  const { curve } = computeLocalDay(WELLINGTON, '2022-09-25').sun;
  expect(curve.at(-1).timeMs - curve[0].timeMs).toBe(23 * HOUR_MS);
});

test('events belong to the local day of a remote station', () => {
  expect(computeLocalDay(FAIRBANKS, '2027-02-15').sun.events).toEqual([
    { kind: 'rise', timeMs: expectTime('2027-02-15T08:49-09:00') },
    { kind: 'set', timeMs: expectTime('2027-02-15T17:22-09:00') },
  ]);
});

test('the curve of the Moon agrees with its position on the compass', () => {
  for (const { timeMs, elevationDeg } of computeLocalDay(EDINBURGH, '2027-01-15').moon.curve) {
    expect(elevationDeg).toBeCloseTo(
      getHorizontalPosition('moon', EDINBURGH, timeMs).elevationDeg,
      1,
    );
  }
});

test('a midsummer night in Edinburgh gets no darker than nautical twilight', () => {
  const phases = computeLocalDay(EDINBURGH, '2027-06-21').twilightIntervals.map(
    ({ phase }) => phase,
  );
  expect(phases).toEqual(['nautical', 'civil', 'day', 'civil', 'nautical']);
});

test('twilight intervals cover the whole day anywhere', () => {
  fc.assert(
    fc.property(arbitraryPosition, fc.nat(365), (position, dayCount) => {
      const day = getDayRange(addDays('2027-01-01', dayCount), 'UTC');
      const { twilightIntervals } = computeSunMoonDay(position, day);
      const durationMs = twilightIntervals.reduce(
        (sum, { startMs, endMs }) => sum + endMs - startMs,
        0,
      );
      expect(durationMs).toBe(DAY_MS);
    }),
  );
});

test('at first quarter the dark moonless hours run from moonset to nautical dawn', () => {
  const { moon, twilightIntervals, darkMoonlessIntervals } = computeLocalDay(
    EDINBURGH,
    '2027-01-16',
  );
  expect(darkMoonlessIntervals).toEqual([
    {
      startMs: moon.events.find(({ kind }) => kind === 'set').timeMs,
      endMs: twilightIntervals.find(({ phase }) => phase === 'nautical').startMs,
    },
  ]);
});

test('a full Moon leaves no dark moonless hours', () => {
  expect(computeLocalDay(EDINBURGH, '2027-01-22').darkMoonlessIntervals).toEqual([]);
});
