import { createBins, EDINBURGH, HOBART, LONGYEARBYEN, TROMSO } from '@test/fixtures';

import { formatNight } from './nightText';
import { computeFollowingNights, computeTonight } from './tonight';
import { formatMoonClause } from './windowText';
import { createTimeFormatter } from '../time/timeFormatter';

const EVENING = '2027-01-10T18:00Z';

/** A null in `kpValues` is a missing bin. */
function formatTonight(observer, time, kpValues, clock = '24h') {
  const nowMs = Date.parse(time);
  const bins = createBins(kpValues, nowMs).filter(({ kp }) => kp !== null);
  return formatNight(
    computeTonight(observer, nowMs, bins),
    createTimeFormatter(clock, observer.timeZone, 'UTC'),
  );
}

function repeatKp(kp) {
  return Array(24).fill(kp);
}

describe('a night with a chance', () => {
  test('says when to go out, where to look and what the Moon does', () => {
    expect(formatTonight(TROMSO, '2026-12-21T12:00Z', repeatKp(2))).toEqual({
      name: 'Tonight',
      chance: 'high',
      headline: 'Go out 21:00–00:00',
      detail: 'Look overhead. A bright Moon is up. Clouds are not included.',
      summary: 'High chance 21:00–00:00',
    });
  });

  test('follows the 12-hour clock', () => {
    expect(formatTonight(TROMSO, '2026-12-21T12:00Z', repeatKp(2), '12h').headline).toMatch(
      /^Go out 9:00\sPM–12:00\sAM$/,
    );
  });

  test('says "now" once the window has begun', () => {
    expect(formatTonight(TROMSO, '2026-12-21T21:50Z', repeatKp(2)).headline).toBe(
      'Go out now until 00:00',
    );
  });

  test('says "tomorrow" for a window almost a day ahead', () => {
    expect(
      formatTonight(LONGYEARBYEN, '2026-12-21T07:00Z', [0, 0, 0, 0, 0, 0, 0, 3]).headline,
    ).toMatch(/^Go out tomorrow 0/);
  });

  test('tells a southern observer to look south', () => {
    expect(formatTonight(HOBART, '2026-06-21T12:00Z', repeatKp(7)).summary).toMatch(
      /· look south$/,
    );
  });

  test('tells an observer inside the northern polar cap to look south', () => {
    expect(formatTonight(LONGYEARBYEN, EVENING, repeatKp(2)).summary).toMatch(/· look south$/);
  });

  test('tells Edinburgh to look low in the north in a minor storm', () => {
    expect(formatTonight(EDINBURGH, EVENING, repeatKp(5))).toMatchObject({
      detail: expect.stringMatching(/^Look low in the north for a faint glow\./),
      summary: expect.stringMatching(/^Fair chance \d\d:\d\d–\d\d:\d\d · look north$/),
    });
  });

  test('does not call a strong display low', () => {
    expect(formatTonight(EDINBURGH, EVENING, repeatKp(9)).detail).toMatch(
      /^Look north for a strong display/,
    );
  });

  test('says that a storm can start well before its best hours', () => {
    expect(formatTonight(TROMSO, '2027-01-15T12:00Z', repeatKp(9)).detail).toMatch(
      /a strong display, which may start as early as 1[67]:\d0\./,
    );
  });

  test('says that a storm with later best hours may be showing now', () => {
    expect(formatTonight(TROMSO, EVENING, repeatKp(9)).detail).toContain(
      'a strong display, which may already be showing.',
    );
  });

  test('warns of twilight in a night that does not get fully dark', () => {
    expect(formatTonight(TROMSO, '2027-04-25T12:00Z', repeatKp(4)).detail).toContain(
      'though twilight will dim the view.',
    );
  });

  test('suggests a camera when the chance is low', () => {
    expect(formatTonight(EDINBURGH, EVENING, repeatKp(4))).toMatchObject({
      headline: expect.stringMatching(/^Try a camera /),
      detail: expect.stringContaining('a camera may catch it'),
    });
  });

  test('says that a new Moon is down', () => {
    expect(formatTonight(TROMSO, '2027-01-07T12:00Z', repeatKp(2)).detail).toContain(
      'The Moon is down.',
    );
  });

  test('says where the forecast ends', () => {
    expect(formatTonight(TROMSO, EVENING, [2, 2, 2]).detail).toContain('no forecast after 04:00.');
  });

  test('fits an early onset and two gaps into two sentences and the note on clouds', () => {
    const { detail } = formatTonight(TROMSO, '2027-01-15T12:00Z', [null, 9, 9, 9, 9]);
    expect(detail.split('. ')).toEqual([
      expect.stringContaining('as early as'),
      expect.stringMatching(/Moon .*; there is no forecast before 16:00 or after 04:00$/),
      'Clouds are not included.',
    ]);
  });
});

describe('a night without a chance', () => {
  test.each([
    ['a forecast', repeatKp(4)],
    ['no forecast', []],
  ])('is too bright under the midnight sun with %s', (_name, kpValues) => {
    expect(formatTonight(TROMSO, '2026-06-21T22:00Z', kpValues)).toMatchObject({
      chance: 'none',
      headline: 'Too bright tonight',
    });
  });

  test('names the Kp that it needs', () => {
    expect(formatTonight(HOBART, '2026-06-21T03:00Z', repeatKp(1)).summary).toBe(
      'Unlikely tonight · needs Kp 5',
    );
  });

  test('names no Kp in the tropics', () => {
    const singapore = { lat: 1.35, lon: 103.82, timeZone: 'Asia/Singapore' };
    expect(formatTonight(singapore, EVENING, repeatKp(9)).summary).toBe(
      'Unlikely tonight · oval too far away',
    );
  });

  test.each([
    ['No forecast after 03:00', [1, 1, 1]],
    ['No forecast before 21:00', [null, 1, 1, 1, 1]],
    ['No forecast for 21:00–00:00', [1, null, 1, 1, 1]],
    ['No forecast yet', []],
  ])('is unknown when Kp is missing: "%s"', (headline, kpValues) => {
    expect(formatTonight(EDINBURGH, EVENING, kpValues)).toMatchObject({
      chance: 'unknown',
      headline,
    });
  });
});

describe('on a dark morning', () => {
  const MORNING = '2027-01-15T06:00Z';

  test('tonight is the coming evening when no chance remains before dawn', () => {
    expect(formatTonight(EDINBURGH, MORNING, [1, 1, 1, 1, 7, 7, 7, 7, 1])).toMatchObject({
      name: 'Tonight',
      chance: 'high',
    });
  });

  test('a remaining window is named "This morning"', () => {
    expect(formatTonight(TROMSO, MORNING, repeatKp(3))).toMatchObject({
      name: 'This morning',
      headline: expect.stringContaining('now until'),
    });
  });

  test('a window with only minutes left is replaced by that of the evening', () => {
    expect(formatTonight(TROMSO, '2026-12-21T08:25Z', repeatKp(2)).headline).toBe(
      'Go out 21:00–00:00',
    );
  });
});

test('after midnight, the following nights are named from the coming evening', () => {
  const formatter = createTimeFormatter('24h', EDINBURGH.timeZone, 'UTC');
  const nights = computeFollowingNights(EDINBURGH, Date.parse('2027-01-11T02:00Z'), []);
  expect(nights.map((night) => formatNight(night, formatter).name)).toEqual([
    'Monday night',
    'Tuesday night',
  ]);
});

describe('formatMoonClause', () => {
  const rise = { kind: 'rise', timeMs: Date.parse('2027-01-10T22:10Z') };
  const set = { kind: 'set', timeMs: Date.parse('2027-01-10T23:40Z') };

  test.each([
    ['The Moon sets at 23:40', 0.4, [set]],
    ['A bright Moon rises at 22:10', 0.9, [rise]],
    ['A thin Moon rises at 22:10 and sets at 23:40', 0.1, [rise, set]],
  ])('gives "%s"', (expected, illuminatedFraction, events) => {
    const formatter = createTimeFormatter('24h', 'UTC', 'UTC');
    expect(formatMoonClause({ illuminatedFraction, events }, formatter)).toBe(expected);
  });
});
