import { createStations, TROMSO } from '@test/fixtures';

import { getButton, getSky, getSwitch, openApp, openSkyView, searchSkyView } from './support/app';
import { expect, test } from './support/fixtures';
import { type ColorPredicate, countCanvasPixels } from './support/pixels';

/** White or blue-white, which excludes the green aurora and the gold constellation lines. */
const isStarlight: ColorPredicate = (red, green, blue) => red > 120 && blue >= green;

test.beforeEach(async ({ page }) => {
  await openApp(page, { stations: createStations(TROMSO) });
  await openSkyView(page);
  await searchSkyView(page, 'Vega');
});

test('Sky View draws stars until their layer is turned off', async ({ page }) => {
  await expect.poll(() => countCanvasPixels(page, isStarlight)).toBeGreaterThan(40);

  await getButton(page, 'Layers').tap();
  await getSwitch(page, 'Stars').tap();
  await getButton(page, 'Close').tap();

  await expect.poll(() => countCanvasPixels(page, isStarlight)).toBeLessThan(10);
});

test('the laser names the centred star, Vega, and its constellation, Lyra', async ({ page }) => {
  await getButton(page, 'Clear selection').tap();
  await expect(getSky(page)).not.toHaveAccessibleName(/Vega/);

  await getSwitch(page, 'Laser pointer').tap();

  await expect(getButton(page, /^Star in Lyra Vega/)).toBeVisible();
});
