import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '@test/renderApp';

beforeEach(async () => {
  // 19:20 on the device's clock.
  await renderApp({ nowMs: Date.parse('2027-01-10T18:20:00Z') });
  await openTab('Forecast');
});

test('check 5: the Kp bars cover 72 hours', () => {
  const chartName = /^Kp chart from Sun 10 Jan, 19:00 to Wed 13 Jan, 19:00/;
  expect(screen.getByRole('adjustable', { name: chartName })).toBeOnTheScreen();
  expect(screen.getAllByTestId('kp-bar', { includeHiddenElements: true })).toHaveLength(24);
});

test('check 5: the last-updated time is under 1 minute old', () => {
  expect(screen.getByText('Updated 19:20')).toBeOnTheScreen();
});
