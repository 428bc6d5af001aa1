import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';
import { createBins, EDINBURGH, FAIRBANKS, LONGYEARBYEN, NOW_MS, TROMSO } from '@test/fixtures';

import { getAuroraChance } from './chance';
import { computeFollowingNights, computeTonight } from './tonight';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/duration';

function computeAtConstantKp(position, time, kp) {
  const nowMs = Date.parse(time);
  return computeTonight(position, nowMs, createBins(Array(24).fill(kp), nowMs));
}

function getStepRange({ steps }) {
  return [steps[0], steps.at(-1)].map(({ timeMs }) => new Date(timeMs).toISOString().slice(0, 16));
}

describe('the steps', () => {
  test('run from sunset to sunrise when it is day', () => {
    const night = computeAtConstantKp(EDINBURGH, '2026-12-21T12:00Z', 2);
    expect(getStepRange(night)).toEqual(['2026-12-21T16:00', '2026-12-22T08:30']);
  });

  test('start at the present during the night', () => {
    const night = computeAtConstantKp(EDINBURGH, '2026-12-22T01:07Z', 2);
    expect(getStepRange(night)).toEqual(['2026-12-22T01:07', '2026-12-22T08:30']);
  });

  test('move on to the next night in morning civil twilight', () => {
    const night = computeAtConstantKp(EDINBURGH, '2026-12-22T08:15Z', 2);
    expect(getStepRange(night)).toEqual(['2026-12-22T16:00', '2026-12-23T08:30']);
  });

  test('cover the next 24 hours in unbroken darkness', () => {
    const night = computeAtConstantKp(LONGYEARBYEN, '2026-12-21T12:00Z', 2);
    expect(getStepRange(night)).toEqual(['2026-12-21T12:00', '2026-12-22T11:30']);
  });

  test('end at midday twilight where the Sun does not rise', () => {
    const night = computeAtConstantKp(TROMSO, '2026-12-21T21:50Z', 2);
    expect(getStepRange(night)).toEqual(['2026-12-21T21:50', '2026-12-22T08:30']);
  });

  test('have the chance that getAuroraChance gives', () => {
    for (const { timeMs, chance } of computeAtConstantKp(EDINBURGH, '2026-12-21T12:00Z', 5).steps) {
      expect(chance).toBe(getAuroraChance(EDINBURGH, timeMs, 5));
    }
  });
});

describe('the window', () => {
  test.each([
    ['Tromsø', TROMSO, '2026-12-21T12:00+01:00', '2026-12-21T21:00+01:00'],
    ['Fairbanks', FAIRBANKS, '2026-12-21T12:00-09:00', '2026-12-21T23:30-09:00'],
  ])('in %s at Kp 2 is the three hours around the peak flux', (_name, position, time, start) => {
    expect(computeAtConstantKp(position, time, 2).outcome.window).toMatchObject({
      startMs: Date.parse(start),
      endMs: Date.parse(start) + 3 * HOUR_MS,
      chance: 'high',
    });
  });

  test('follows a storm to the hours of its bin', () => {
    const bins = createBins([1, 1, 1, 7, 1, 1]);
    const { peakMs } = computeTonight(EDINBURGH, NOW_MS, bins).outcome.window;
    expect(peakMs).toBe(Date.parse('2027-01-11T04:30Z'));
  });

  test.each([
    [0, 'faint'],
    [2, 'moderate'],
    [5, 'strong'],
  ])('in Tromsø at Kp %d is %s', (kp, expected) => {
    expect(computeAtConstantKp(TROMSO, '2026-12-21T12:00Z', kp).outcome.window.strength).toBe(
      expected,
    );
  });
});

test('the required Kp is the lowest that gives a fair chance', () => {
  const getOutcome = (kp) => computeAtConstantKp(EDINBURGH, '2026-12-21T12:00Z', kp).outcome;
  const { requiredKp } = getOutcome(1);
  expect([requiredKp - 1, requiredKp].map((kp) => getOutcome(kp).window.chance)).toEqual([
    'low',
    'fair',
  ]);
});

test('Kp 0 is a forecast and not a gap', () => {
  expect(computeAtConstantKp(EDINBURGH, '2026-12-21T12:00Z', 0)).toMatchObject({
    outcome: { kind: 'lowActivity' },
    forecastGaps: [],
  });
});

test('dark steps after the last bin are unknown', () => {
  const { steps } = computeTonight(EDINBURGH, NOW_MS, createBins([1, 1, 1]));
  expect(steps.find(({ chance }) => chance === 'unknown').timeMs).toBe(
    Date.parse('2027-01-11T03:00Z'),
  );
});

describe('at any position and time', () => {
  const arbitraryNow = fc.nat(365 * 24 * 60).map((minutes) => NOW_MS + minutes * MINUTE_MS);

  test('a window has a duration and never starts in the past', () => {
    const arbitraryKpValues = fc.array(fc.nat(9), { minLength: 4, maxLength: 16 });
    fc.assert(
      fc.property(
        arbitraryPosition,
        arbitraryNow,
        arbitraryKpValues,
        (position, nowMs, kpValues) => {
          const { outcome } = computeTonight(
            position,
            nowMs,
            createBins(kpValues, nowMs - 4 * HOUR_MS),
          );
          fc.pre(outcome.kind === 'window');
          expect(outcome.window.startMs).toBeGreaterThanOrEqual(nowMs);
          expect(outcome.window.endMs).toBeGreaterThan(outcome.window.startMs);
        },
      ),
    );
  });

  test('the following nights are one and two days after tonight', () => {
    fc.assert(
      fc.property(arbitraryPosition, arbitraryNow, (position, nowMs) => {
        const tonight = computeTonight(position, nowMs, []);
        const dayOffsets = computeFollowingNights(position, nowMs, []).map(({ solarMidnightMs }) =>
          Math.round((solarMidnightMs - tonight.solarMidnightMs) / DAY_MS),
        );
        expect(dayOffsets).toEqual([1, 2]);
      }),
    );
  });
});
