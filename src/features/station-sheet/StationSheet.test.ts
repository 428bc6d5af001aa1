import { fireEvent, screen } from '@testing-library/react-native';

import { FakeForecastClient } from '@test/FakeForecastClient';
import { createBins, createStations, TROMSO } from '@test/fixtures';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

/** 22:00 in Tromsø. */
const WINTER_NIGHT_MS = Date.parse('2027-01-10T21:00:00Z');

/** The Globe's headline opens the sheet for the selected observer. */
async function pressHeadline() {
  fireEvent.press(screen.getByHintText(/^Shows the details/));
  await advanceTime(0);
}

async function openStationSheet(nowMs = WINTER_NIGHT_MS) {
  const services = await renderApp({ nowMs, stored: { stations: createStations(TROMSO) } });
  await pressHeadline();
  return services;
}

test('the sheet gives the station’s coordinates', async () => {
  await openStationSheet();
  expect(screen.getByText('69.65° N, 18.96° E')).toBeOnTheScreen();
});

test('the sheet gives tonight’s best hours', async () => {
  await openStationSheet();
  expect(screen.getByText(/^Go out/)).toBeOnTheScreen();
});

test('under the midnight sun the sheet says that there is no darkness', async () => {
  await openStationSheet(Date.parse('2026-06-21T22:00:00Z'));
  expect(screen.getByText(/does not get dark enough/)).toBeOnTheScreen();
});

test('the sheet claims no status when the cached forecast is over', async () => {
  const forecastClient = new FakeForecastClient();
  forecastClient.isOffline = true;
  const forecast = { bins: createBins([3]), outlookBins: [], outlook: null, solarWind: null };
  const stored = { stations: createStations(TROMSO), forecast };
  await renderApp({ nowMs: WINTER_NIGHT_MS, stored, services: { forecastClient } });
  await pressHeadline();
  expect(screen.getByText('The oval needs a current Kp value')).toBeOnTheScreen();
});

test.each(['Compass', 'Sun & Moon'])('"%s" replaces the sheet with that screen', async (name) => {
  await openStationSheet();
  await pressControl(name);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.queryByText('Web map', { includeHiddenElements: true })).toBeNull();
});

test('the web link opens the station’s position', async () => {
  const { links } = await openStationSheet();
  await pressControl('Web map', 'link');
  expect(links.openUrl).toHaveBeenCalledWith(expect.stringContaining('mlat=69.6500&mlon=18.9600'));
});

test('"Edit" opens the editor with the saved station', async () => {
  await openStationSheet();
  await pressControl('Edit');
  expect(screen.getByDisplayValue('Tromsø')).toBeOnTheScreen();
});

test('"Save as station" opens the editor at an unsaved position', async () => {
  const { locator } = await renderApp();
  locator.requestPosition.mockResolvedValue({ status: 'located', position: TROMSO });
  await pressControl('Use my location');
  await pressHeadline();
  await pressControl('Save as station');
  expect(screen.getByDisplayValue(/^69\.65/)).toBeOnTheScreen();
});
