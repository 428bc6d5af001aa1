import type { Page } from '@playwright/test';

/** Stops the page's timers and animation frames until `page.clock.resume()`. */
export async function pauseClock(page: Page): Promise<void> {
  const timeMs = await page.evaluate(() => Date.now());
  // pauseAt rejects a time that has passed, so the time is fixed for the duration of that call.
  await page.clock.setFixedTime(timeMs);
  await page.clock.pauseAt(timeMs);
  await page.clock.setSystemTime(timeMs);
}
