/** Usage: npm run generate:screenshots. Writes the five main screens to docs/images/screens.webp. */
import type { Locator, Page } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';

import { defaultPalette } from '@/theme/palettes';

import { openDemoApp, setMagneticHeading } from './demoApp';
import { getButton, getGlobe, getSwitch, getTab, searchSkyView } from '../../e2e/support/app';
import { expect, test } from '../../e2e/support/fixtures';
import { createDrag, performGesture } from '../../e2e/support/gestures';

const OUTPUT_PATH = path.join(__dirname, '../../docs/images/screens.webp');
const VIEWPORT = { width: 390, height: 844 };

const GALLERY_CSS = `
  body { display: flex; gap: 20px; width: max-content; margin: 0; padding: 4px }
  img {
    width: ${VIEWPORT.width}px;
    border: 2px solid ${defaultPalette.border};
    border-radius: 44px;
  }`;

test.use({ viewport: VIEWPORT, deviceScaleFactor: 1.5 });

test('capture the main screens', async ({ page, upstream, browser }) => {
  await openDemoApp(page, upstream, { top: 24, bottom: 12 });
  await performGesture(page, createDrag({ x: 150, y: 420 }, 55, 35));
  const globe = await captureScreen(page, getGlobe(page));

  await getTab(page, 'Forecast').tap();
  const forecast = await captureScreen(page, page.getByLabel(/^Kp chart/));

  await getTab(page, 'Stations').tap();
  const stations = await captureScreen(page, getButton(page, 'Edit Tromsø'));

  await setMagneticHeading(page, 13);
  await getTab(page, 'Sky').tap();
  const compass = await captureScreen(page, page.getByText(/^Facing/));

  await getButton(page, 'Sky View').tap();
  await searchSkyView(page, 'Deneb');
  await getSwitch(page, 'Laser pointer').tap();
  const skyView = await captureScreen(page, getButton(page, /Deneb/));

  const galleryPage = await browser.newPage({ isMobile: false });
  const gallery = await renderGallery(galleryPage, [globe, forecast, compass, stations, skyView]);
  await sharp(gallery).webp({ quality: 88, smartSubsample: true }).toFile(OUTPUT_PATH);
});

/** Waits for `content`, then for two consecutive captures to be equal. */
async function captureScreen(page: Page, content: Locator): Promise<Buffer> {
  await content.waitFor();
  let screenshot = await page.screenshot();
  await expect(async () => {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    expect(screenshot.equals(previousScreenshot)).toBe(true);
  }).toPass({ timeout: 120_000 });
  return screenshot;
}

async function renderGallery(page: Page, screenshots: Buffer[]): Promise<Buffer> {
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`<!doctype html><style>${GALLERY_CSS}</style>${images.join('')}`);
  return page.locator('body').screenshot({ omitBackground: true });
}
