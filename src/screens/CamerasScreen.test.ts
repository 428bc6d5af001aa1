import { screen, within } from '@testing-library/react-native';

import { FAIRBANKS, TROMSO } from '@test/fixtures';
import { openSkyTab } from '@test/openSkyTab';
import { pressControl } from '@test/renderApp';

async function openCameras(location, options) {
  const services = await openSkyTab(location, options);
  await pressControl('Cameras');
  return services;
}

function getRow(index) {
  return within(screen.getAllByRole('link')[index]);
}

test('lists the nearest cameras first', async () => {
  await openCameras(FAIRBANKS);
  expect(getRow(0).getByText('Poker Flat')).toBeOnTheScreen();
  expect(getRow(1).getByText('Toolik Lake')).toBeOnTheScreen();
});

test.each([
  ['metric', /34 km away/],
  ['imperial', /21 mi away/],
])('gives the distance in %s units', async (units, expectedText) => {
  await openCameras(FAIRBANKS, { settings: { units } });
  expect(getRow(0).getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Dark', '2027-01-10T22:00Z'],
  ['Twilight', '2027-01-10T11:00Z'],
  ['Daylight', '2027-06-21T22:00Z'],
])('shows "%s" for Tromsø at %s', async (expectedText, isoTime) => {
  await openCameras(TROMSO, { isoTime });
  expect(getRow(0).getByText(expectedText)).toBeOnTheScreen();
});

test('shows the oval’s status at the camera', async () => {
  await openCameras(TROMSO, { isoTime: '2027-01-10T22:00Z' });
  expect(getRow(0).getByText('Oval overhead')).toBeOnTheScreen();
});

test('lists the cameras without distances when there is no observer', async () => {
  await openCameras(null);
  expect(getRow(0).getByText('Svalbard')).toBeOnTheScreen();
});

test('a row opens its camera in the browser', async () => {
  const { links } = await openCameras(FAIRBANKS);
  await pressControl('Poker Flat', 'link');
  expect(links.openUrl).toHaveBeenCalledWith('https://allsky.gi.alaska.edu/poker-flat');
});

test('reports a link that fails to open', async () => {
  const { links } = await openCameras(FAIRBANKS);
  links.openUrl.mockRejectedValue(new Error('No activity handles the intent'));
  await pressControl('Poker Flat', 'link');
  expect(screen.getByText(/^Could not open/)).toBeOnTheScreen();
});
