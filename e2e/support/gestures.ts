import type { Page } from '@playwright/test';

import { lerp } from '@/domain/math';

/** In CSS pixels from the top left of the viewport. */
interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 12;
const MOVE_INTERVAL_MS = 16;

/** Moves one finger from `start` to `end`, after resting on `start` for `holdMs`. */
export function dragFinger(page: Page, start: Point, end: Point, holdMs = 0): Promise<void> {
  return performTouch(page, holdMs, (fraction) => [
    { x: lerp(start.x, end.x, fraction), y: lerp(start.y, end.y, fraction) },
  ]);
}

/** Changes the horizontal distance between two fingers around `center`. */
export function pinchFingers(
  page: Page,
  center: Point,
  startDistance: number,
  endDistance: number,
): Promise<void> {
  return performTouch(page, 0, (fraction) => {
    const offset = lerp(startDistance, endDistance, fraction) / 2;
    return [center.x - offset, center.x + offset].map((x) => ({ x, y: center.y }));
  });
}

/** Playwright's touchscreen can only tap, so this uses the Chrome DevTools Protocol. */
async function performTouch(
  page: Page,
  holdMs: number,
  getPoints: (fraction: number) => Point[],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });

  await dispatchTouch('touchStart', getPoints(0));
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await dispatchTouch('touchMove', getPoints(step / MOVE_STEP_COUNT));
    await page.waitForTimeout(MOVE_INTERVAL_MS);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
