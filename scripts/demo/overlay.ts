import type { Page } from '@playwright/test';

import { addOpacity } from '@/theme/colors';
import { defaultPalette } from '@/theme/palettes';
import { fontFamilies } from '@/theme/tokens';

import type { Point } from '../../e2e/support/gestures';

/** The caption fills the top safe-area inset, so it covers nothing of the app. */
export const CAPTION_HEIGHT = 64;

const OVERLAY_CSS = `
  #caption, .touch { position: fixed; z-index: 100000; box-sizing: border-box; pointer-events: none }
  #caption {
    inset: 0 0 auto;
    height: ${CAPTION_HEIGHT}px;
    align-content: center;
    text-align: center;
    font: 21px ${fontFamilies.headline};
    font-variant-numeric: lining-nums;
    color: ${defaultPalette.accentHighlight};
    background: ${defaultPalette.surfaceRaised};
    border-bottom: 1px solid ${addOpacity(defaultPalette.accent, 0.6)};
  }
  .touch {
    width: 38px;
    height: 38px;
    translate: -50% -50%;
    border-radius: 50%;
    background: ${addOpacity(defaultPalette.accentHighlight, 0.25)};
    border: 1.5px solid ${addOpacity(defaultPalette.accentHighlight, 0.7)};
  }`;

export async function addOverlay(page: Page): Promise<void> {
  await page.addStyleTag({ content: OVERLAY_CSS });
  await page.evaluate(() =>
    document.body.insertAdjacentHTML(
      'beforeend',
      '<div id="caption"></div><div id="touches"></div>',
    ),
  );
}

export function setCaption(page: Page, caption: string): Promise<void> {
  return setElementHtml(page, 'caption', caption);
}

/** Replaces the circles that mark the fingers. */
export function drawTouches(page: Page, points: Point[]): Promise<void> {
  const circles = points.map(
    ({ x, y }) => `<i class="touch" style="left: ${x}px; top: ${y}px"></i>`,
  );
  return setElementHtml(page, 'touches', circles.join(''));
}

function setElementHtml(page: Page, elementId: string, html: string): Promise<void> {
  return page.evaluate(
    ([id, content]) => {
      document.getElementById(id)!.innerHTML = content;
    },
    [elementId, html],
  );
}
