import { formatInstantHeadline, formatStatusQualifier } from './instantText';

function createInstant({ elevationDeg = 2, bearingDeg = 350, ...overrides }) {
  const nearestEdge = { elevationDeg, bearingDeg };
  return { chance: 'fair', status: 'onHorizon', sunElevationDeg: -30, nearestEdge, ...overrides };
}

test.each([
  ['high', 'overhead', -30, 'High chance', 'Oval overhead'],
  ['fair', 'overhead', -9, 'Fair chance', 'Oval overhead, but dimmed by twilight'],
  ['fair', 'onHorizon', -30, 'Fair chance', 'Oval on the horizon'],
  ['low', 'notVisible', -30, 'Low chance', 'Oval below the horizon, but its glow may show'],
  ['none', 'onHorizon', -30, 'No chance', 'Oval on the horizon, but too low to see'],
  ['none', 'overhead', -30, 'No chance', 'Oval overhead, but too faint to see'],
  ['none', 'overhead', 3, 'No chance', 'Oval overhead, but too bright to see'],
  ['none', 'notVisible', 3, 'No chance', 'Oval below the horizon, and too bright to see'],
  ['none', 'notVisible', -30, 'No chance', 'Oval below the horizon'],
])(
  'chance %s, status %s and a Sun at %d° read "%s: %s"',
  (chance, status, sunElevationDeg, title, detail) => {
    expect(formatInstantHeadline(createInstant({ chance, status, sunElevationDeg }))).toEqual({
      title,
      detail,
    });
  },
);

test.each([
  [4, 350, 'Oval on the horizon'],
  [10, 350, 'Oval low in the north'],
  [35, 170, 'Oval in the southern sky'],
  [80, 350, 'Oval nearly overhead'],
])('an edge %d° up at azimuth %d° reads "%s"', (elevationDeg, bearingDeg, expected) => {
  expect(formatInstantHeadline(createInstant({ elevationDeg, bearingDeg })).detail).toBe(expected);
});

test.each([
  [null, { elevationDeg: 10 }],
  ['reaches 70° up', { elevationDeg: 70 }],
  [null, { elevationDeg: 70, status: 'overhead' }],
  ['too faint to see', { elevationDeg: 70, chance: 'none' }],
  ['too bright to see', { elevationDeg: 70, chance: 'none', sunElevationDeg: 3 }],
])('the status qualifier is %j for %j', (expected, overrides) => {
  expect(formatStatusQualifier(createInstant(overrides))).toBe(expected);
});
