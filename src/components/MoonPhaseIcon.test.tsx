import { render, screen } from '@testing-library/react-native';
import { G, Path } from 'react-native-svg';

import { HOBART, TROMSO } from '@test/fixtures';

import { MoonPhaseIcon } from './MoonPhaseIcon';

// A sweep flag of 1 takes the limb down the right side, and the terminator up the left side.
test.each([
  ['waxing crescent', '2026-01-22', ['1', '0']],
  ['waxing gibbous', '2026-01-29', ['1', '1']],
  ['waning gibbous', '2026-02-05', ['0', '0']],
  ['waning crescent', '2026-02-13', ['0', '1']],
])('draws a %s north-up with no observer', (_name, isoDate, expectedSweepFlags) => {
  render(<MoonPhaseIcon observer={null} timeMs={Date.parse(isoDate)} size={32} />);
  const arcs = screen.UNSAFE_getAllByType(Path)[0].props.d.split('A').slice(1);
  expect(arcs.map((arc) => arc.split(' ')[4])).toEqual(expectedSweepFlags);
});

test.each([
  ['left', 'in Hobart’s sky', HOBART, '2026-01-26T10:00Z'],
  ['left', 'below Hobart’s horizon', HOBART, '2026-01-26T20:00Z'],
  ['right', 'in Tromsø’s sky', TROMSO, '2026-01-26T18:00Z'],
])('a waxing Moon is lit on the %s %s', (expectedSide, _description, observer, isoTime) => {
  render(<MoonPhaseIcon observer={observer} timeMs={Date.parse(isoTime)} size={32} />);
  const { transform } = screen.UNSAFE_getAllByType(G).find(({ props }) => props.transform).props;
  const rotationRad = (Number(transform.match(/-?[\d.]+/)[0]) * Math.PI) / 180;
  expect(Math.cos(rotationRad) > 0 ? 'right' : 'left').toBe(expectedSide);
});
