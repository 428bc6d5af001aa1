import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { Point } from './gestures';

/** Each channel runs from 0 to 255. */
export type ColorPredicate = (red: number, green: number, blue: number) => boolean;

const CANVAS_ONLY_CSS = 'body * { visibility: hidden } canvas { visibility: visible }';

/** The positions of the 3D view's pixels that satisfy `isMatch`. Labels and controls are hidden. */
export async function findCanvasPixels(page: Page, isMatch: ColorPredicate): Promise<Point[]> {
  const screenshot = await page.screenshot({ style: CANVAS_ONLY_CSS, scale: 'css' });
  const { data, info } = await sharp(screenshot).raw().toBuffer({ resolveWithObject: true });
  const points: Point[] = [];
  for (let index = 0; index < info.width * info.height; index++) {
    const offset = index * info.channels;
    if (isMatch(data[offset], data[offset + 1], data[offset + 2])) {
      points.push({ x: index % info.width, y: Math.floor(index / info.width) });
    }
  }
  return points;
}

export async function countCanvasPixels(page: Page, isMatch: ColorPredicate): Promise<number> {
  return (await findCanvasPixels(page, isMatch)).length;
}
