import { screen } from '@testing-library/react-native';

import { createStations, HOBART, TROMSO } from '@test/fixtures';
import { advanceTime, openTab, pressControl, renderApp, restartApp } from '@test/renderApp';

const FIX = { status: 'located', position: { lat: 60.39, lon: 5.32 } };

async function openSheet() {
  const services = await renderApp({ stored: { stations: createStations(TROMSO, HOBART) } });
  await openTab('Forecast');
  await pressControl(/Change place/);
  return services;
}

const getChip = () => screen.getByRole('button', { name: /Change place/ });

test('without an observer the chip asks for a place', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Choose place' })).toBeOnTheScreen();
});

test('the sheet marks the observer', async () => {
  await openSheet();
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Tromsø/);
});

test('a chosen station is still the observer after a restart', async () => {
  const services = await openSheet();
  await pressControl(/Hobart/, 'radio');
  await restartApp(services);
  expect(getChip()).toHaveTextContent(/Hobart/);
});

test('"My location" makes the device the observer', async () => {
  const { locator } = await openSheet();
  locator.requestPosition.mockResolvedValue(FIX);
  await pressControl(/My location/, 'radio');
  expect(getChip()).toHaveTextContent(/My location/);
});

test('a denied location offers the system settings', async () => {
  const { links } = await openSheet();
  await pressControl(/My location/, 'radio');
  await pressControl('Allow');
  expect(links.openSystemSettings).toHaveBeenCalled();
});

test('a late fix does not replace a station chosen meanwhile', async () => {
  const { locator } = await openSheet();
  locator.requestPosition.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 3000, FIX)));
  await pressControl(/My location/, 'radio');
  await pressControl(/Hobart/, 'radio');
  await advanceTime(3000);
  expect(getChip()).toHaveTextContent(/Hobart/);
});

test('"Add a place" opens the editor', async () => {
  await openSheet();
  await pressControl('Add a place');
  expect(screen.getByRole('heading', { name: 'New station' })).toBeOnTheScreen();
});
