import { screen, within } from '@testing-library/react-native';

import { LONGYEARBYEN, TROMSO } from '../fixtures';
import { openSkyTab } from '../openSkyTab';
import { pressControl } from '../renderApp';

// USNO: new Moon on 2024-04-08 at 18:21 UTC, and the three phases below.
const PHASES = [
  { name: 'First quarter', isoTime: '2024-04-15T19:13Z', percent: 50, ageDays: 7.04 },
  { name: 'Full Moon', isoTime: '2024-04-23T23:49Z', percent: 100, ageDays: 15.23 },
  { name: 'Last quarter', isoTime: '2024-05-01T11:27Z', percent: 50, ageDays: 22.71 },
];

test.each(PHASES)(
  'check 8: the compass shows the phase at $name',
  async ({ name, isoTime, percent }) => {
    await openSkyTab(TROMSO, { isoTime });
    expect(screen.getByLabelText(new RegExp(`${name}, ${percent}% lit`))).toBeOnTheScreen();
  },
);

test.each(PHASES)(
  'check 8: the Moon’s age at $name is within 0.5 days',
  async ({ isoTime, ageDays }) => {
    await openSkyTab(TROMSO, { isoTime });
    const displayedAgeDays = parseFloat(screen.getByText(/days old$/).props.children);
    expect(Math.abs(displayedAgeDays - ageDays)).toBeLessThan(0.5);
  },
);

test('check 11: at 78°N in June the Sun is up all day', async () => {
  await openSkyTab(LONGYEARBYEN, { isoTime: '2027-06-15T12:00Z' });
  await pressControl('Sun & Moon');
  expect(within(screen.getByLabelText('Sun')).getByText('Up all day')).toBeOnTheScreen();
});
