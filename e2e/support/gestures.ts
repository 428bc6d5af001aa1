import type { Locator, Page } from '@playwright/test';
import { MathUtils } from 'three';

import { lerp } from '@/domain/math';

import { pauseClock } from './clock';

/** In CSS pixels from the top left of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The position of each finger as `fraction` runs from 0 to 1. */
export type Gesture = (fraction: number) => Point[];

const MOVE_STEP_COUNT = 12;
const MOVE_INTERVAL_MS = 16;

export function createDrag(start: Point, deltaX: number, deltaY: number): Gesture {
  return (fraction) => [{ x: start.x + deltaX * fraction, y: start.y + deltaY * fraction }];
}

/** Changes the horizontal distance between two fingers around `center`. */
export function createPinch(center: Point, startDistance: number, endDistance: number): Gesture {
  return (fraction) => {
    const offset = lerp(startDistance, endDistance, fraction) / 2;
    return [center.x - offset, center.x + offset].map((x) => ({ x, y: center.y }));
  };
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Steps the page's clock with the fingers, so that no delay turns a drag into a long press. */
export async function performGesture(page: Page, gesture: Gesture): Promise<void> {
  await pauseClock(page);
  await dispatchTouches(page, gesture, MOVE_STEP_COUNT, () =>
    page.clock.fastForward(MOVE_INTERVAL_MS),
  );
  await page.clock.resume();
}

/**
 * Sends `gesture` in `stepCount` eased moves, and awaits `onStep` after each. Playwright's
 * touchscreen can only tap, so this uses the Chrome DevTools Protocol.
 */
export async function dispatchTouches(
  page: Page,
  gesture: Gesture,
  stepCount: number,
  onStep: (points: Point[]) => Promise<void>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = async (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) => {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
    // Chromium delivers the event with its next frame. Web Animations run on the real clock.
    await page.evaluate(() => document.body.animate(null, 1).finished.then(() => undefined));
  };

  await dispatchTouch('touchStart', gesture(0));
  for (let step = 1; step <= stepCount; step++) {
    const points = gesture(MathUtils.smoothstep(step, 0, stepCount));
    await dispatchTouch('touchMove', points);
    await onStep(points);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
