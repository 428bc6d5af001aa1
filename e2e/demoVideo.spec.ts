import { getButton, getTab, openApp } from './support/app';
import { expect, test } from './support/fixtures';

test('Settings plays the bundled demonstration video', async ({ page }) => {
  await openApp(page);
  await getTab(page, 'Settings').tap();

  await getButton(page, /^Demonstration video/).tap();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.5);
});
