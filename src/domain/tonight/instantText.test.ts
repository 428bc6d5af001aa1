import { formatInstantHeadline } from './instantText';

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
    expect(formatInstantHeadline({ chance, status, sunElevationDeg })).toEqual({ title, detail });
  },
);
