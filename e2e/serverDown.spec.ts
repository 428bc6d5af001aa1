import { createStations, TROMSO } from '@test/fixtures';

import {
  expectSatelliteLabel,
  getButton,
  getField,
  getSwitch,
  getTab,
  openApp,
  searchPlaces,
  waitForStoredText,
  zoomOutGlobe,
} from './support/app';
import { expect, test } from './support/fixtures';

test('satellites that were downloaded earlier show with the server down', async ({
  page,
  server,
}) => {
  await openApp(page, { stations: createStations(TROMSO) });
  await waitForStoredText(page, 'satellites', 'ISS (ZARYA)');
  await server.stop();
  await page.reload();

  await zoomOutGlobe(page);

  await expectSatelliteLabel(page);
});

test.describe('with the server down from the start', () => {
  test.beforeEach(async ({ page, server }) => {
    await server.stop();
    await openApp(page, { stations: createStations({ ...TROMSO, notify: true }) });
  });

  test('the forecast loads', async ({ page }) => {
    await getTab(page, 'Forecast').tap();

    await expect(page.getByTestId('kp-bar')).toHaveCount(24);
    await expect(page.getByText(/^Offline/)).toHaveCount(0);
  });

  test('a station can be added by coordinates after the search fails', async ({ page }) => {
    await searchPlaces(page, 'Abisko');
    await expect(page.getByText(/^Search is offline/)).toBeVisible();

    await getField(page, 'Latitude').fill('68.35');
    await getField(page, 'Longitude').fill('18.83');
    await getField(page, 'Name').fill('Abisko');
    await getButton(page, 'Save').tap();

    await expect(getButton(page, /^Abisko,.* High chance/)).toBeVisible();
  });

  test('turning alerts on stays pending until a retry reaches the server', async ({
    page,
    server,
  }) => {
    await getTab(page, 'Settings').tap();
    await getSwitch(page, 'Storm alerts').tap();
    await expect(page.getByText(/alert server.* Your settings are kept/)).toBeVisible();
    await expect(page.getByLabel(/^Alert status: Pending/)).toBeVisible();

    await server.start();
    await getButton(page, 'Retry').tap();

    await expect(page.getByLabel(/^Alert status: Active/)).toBeVisible();
  });
});
