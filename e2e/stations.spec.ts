import type { Page } from '@playwright/test';

import { createStations, EDINBURGH, HOBART, TROMSO } from '@test/fixtures';

import { getButton, getTab, openApp } from './support/app';
import { pauseClock } from './support/clock';
import { expect, test } from './support/fixtures';
import { createDrag, getCenter, performGesture } from './support/gestures';

function listStationNames(page: Page) {
  return getButton(page, /^Edit /).evaluateAll((buttons) =>
    buttons.map((button) => button.ariaLabel?.replace('Edit ', '')),
  );
}

async function swipeRowLeft(page: Page, stationName: string) {
  const { y } = await getCenter(getButton(page, new RegExp(`^${stationName},`)));
  await performGesture(page, createDrag({ x: 300, y }, -250, 0));
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { stations: createStations(TROMSO, EDINBURGH, HOBART) });
  await getTab(page, 'Stations').tap();
  // The rows have their final height once they show the forecast.
  await getButton(page, /^Tromsø,.* High chance/).waitFor();
});

test('dragging a handle moves the station to where it is dropped', async ({ page }) => {
  const start = await getCenter(page.getByTestId('drag-handle-station-0'));
  const end = await getCenter(page.getByTestId('drag-handle-station-2'));

  await performGesture(page, createDrag(start, 0, end.y - start.y));

  await expect.poll(() => listStationNames(page)).toEqual(['Edinburgh', 'Hobart', 'Tromsø']);
});

test('a swipe to the left deletes the station', async ({ page }) => {
  await swipeRowLeft(page, 'Edinburgh');

  await expect.poll(() => listStationNames(page)).toEqual(['Tromsø', 'Hobart']);
});

test('undo restores a swiped station at its original index', async ({ page }) => {
  await swipeRowLeft(page, 'Edinburgh');
  const undoButton = getButton(page, 'Undo deleting Edinburgh');
  await undoButton.waitFor();

  // On a slow machine the 5-second undo timeout could otherwise expire before the tap.
  await pauseClock(page);
  await undoButton.tap();
  await page.clock.resume();

  await expect.poll(() => listStationNames(page)).toEqual(['Tromsø', 'Edinburgh', 'Hobart']);
});
