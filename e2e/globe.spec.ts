import type { Page } from '@playwright/test';

import { createStations, TROMSO } from '@test/fixtures';

import {
  expectSatelliteLabel,
  getButton,
  getSwitch,
  GLOBE_CENTER,
  listSceneLabels,
  openApp,
  waitForStoredText,
  zoomOutGlobe,
} from './support/app';
import { expect, test } from './support/fixtures';
import { createDrag, performGesture } from './support/gestures';
import { type ColorPredicate, countCanvasPixels, findCanvasPixels } from './support/pixels';

const MIN_OVAL_PIXEL_COUNT = 1000;

const isGreen: ColorPredicate = (red, green, blue) => green > red + 60 && green > blue + 20;
const isViolet: ColorPredicate = (red, green, blue) => red > green + 10 && blue > red + 40;
const isAmber: ColorPredicate = (red, green, blue) => red > green && green > blue + 25;
const isSkyBlue: ColorPredicate = (red, green, blue) => green > red && blue > green + 50;

const countOvalPixels = (page: Page) => countCanvasPixels(page, isGreen);

async function findOvalCenterX(page: Page) {
  const points = await findCanvasPixels(page, isGreen);
  return points.reduce((sum, { x }) => sum + x, 0) / points.length;
}

test.beforeEach(({ page }) => openApp(page, { stations: createStations(TROMSO) }));

test('the Earth has an atmosphere and city lights', async ({ page }) => {
  await expect.poll(() => countCanvasPixels(page, isSkyBlue)).toBeGreaterThan(2000);
  await expect.poll(() => countCanvasPixels(page, isAmber)).toBeGreaterThan(500);
});

test('the Zhang–Paxton model turns the green oval violet', async ({ page }) => {
  await expect.poll(() => countOvalPixels(page)).toBeGreaterThan(MIN_OVAL_PIXEL_COUNT);
  expect(await countCanvasPixels(page, isViolet)).toBeLessThan(MIN_OVAL_PIXEL_COUNT);

  await getButton(page, 'Layers').tap();
  await getSwitch(page, 'Zhang–Paxton').tap();
  await getSwitch(page, 'Kp boundary').tap();
  await getButton(page, 'Close').tap();

  await expect.poll(() => countCanvasPixels(page, isViolet)).toBeGreaterThan(MIN_OVAL_PIXEL_COUNT);
  await expect.poll(() => countOvalPixels(page)).toBeLessThan(MIN_OVAL_PIXEL_COUNT / 10);
});

test('a drag rotates the globe while the forecast is offline', async ({ page, upstream }) => {
  await waitForStoredText(page, 'forecast', '"bins":[{');
  await upstream.setMode('failing');
  await page.reload();
  await expect(page.getByText(/^Offline – data from 20:4\d$/)).toBeVisible();
  await expect.poll(() => countOvalPixels(page)).toBeGreaterThan(MIN_OVAL_PIXEL_COUNT);
  const initialX = await findOvalCenterX(page);

  await performGesture(page, createDrag(GLOBE_CENTER, 120, 0));

  await expect.poll(() => findOvalCenterX(page)).toBeGreaterThan(initialX + 40);
});

test('a pinch beyond 20 radii shows the satellites', async ({ page }) => {
  await expect.poll(() => listSceneLabels(page)).toEqual(['Tromsø']);

  await zoomOutGlobe(page);

  await expect(page.getByText('Not to scale')).toBeVisible();
  await expectSatelliteLabel(page);
});

test('a second pinch shows the planets around the Sun', async ({ page }) => {
  await expect.poll(() => listSceneLabels(page)).toEqual(['Tromsø']);

  await zoomOutGlobe(page);
  await zoomOutGlobe(page);

  await expect
    .poll(() => listSceneLabels(page))
    .toEqual(expect.arrayContaining(['Sun', 'Mars', 'Jupiter']));
});
