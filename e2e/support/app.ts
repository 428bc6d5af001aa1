import { expect, type Locator, type Page } from '@playwright/test';

import type { Settings } from '@/domain/settings/settings';
import type { Station } from '@/domain/stations/station';
import type { TabParamList } from '@/navigation/routes';

import { createPinch, performGesture } from './gestures';

/** Over the Earth, and clear of the Globe's controls. */
export const GLOBE_CENTER = { x: 195, y: 400 };

interface StoredDocuments {
  stations?: Partial<Station>[];
  settings?: Partial<Settings>;
}

/** Opens the Globe. `storedDocuments` is the initial storage, which a reload does not restore. */
export async function openApp(page: Page, storedDocuments: StoredDocuments = {}): Promise<void> {
  await page.addInitScript((documents) => {
    for (const [name, data] of Object.entries(documents)) {
      localStorage[`ovalis/${name}`] ??= JSON.stringify({ version: 1, data });
    }
  }, storedDocuments);
  await page.goto('/');
  await getGlobe(page).waitFor();
}

export async function waitForStoredText(
  page: Page,
  documentName: string,
  text: string,
): Promise<void> {
  const readDocument = () =>
    page.evaluate((key) => localStorage.getItem(key) ?? '', `ovalis/${documentName}`);
  await expect.poll(readDocument).toContain(text);
}

export function getGlobe(page: Page): Locator {
  return page.getByRole('img', { name: /^Globe with/ });
}

export function getSky(page: Page): Locator {
  return page.getByRole('img', { name: /^The sky from/ });
}

export function getTab(page: Page, tabName: keyof TabParamList): Locator {
  return page.getByLabel(`${tabName} tab`);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', { name });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name });
}

export function getSkySearchField(page: Page): Locator {
  return getField(page, 'Star, planet or constellation');
}

/** The texts of the labels that a 3D view shows. Unused labels stay mounted, with opacity 0. */
export function listSceneLabels(page: Page): Promise<string[]> {
  return page
    .getByTestId('scene-label')
    .evaluateAll((labels: HTMLInputElement[]) =>
      labels
        .filter((label) => label.checkVisibility({ opacityProperty: true }))
        .map((label) => label.value),
    );
}

/** Which of the sample satellites are in front of the Earth changes from minute to minute. */
export async function expectSatelliteLabel(page: Page): Promise<void> {
  await expect
    .poll(() => listSceneLabels(page))
    .toContainEqual(expect.stringMatching(/^(ISS|HST|NOAA 20)/));
}

/** One pinch, which takes the camera from its default distance to between 20 and 40 radii. */
export async function zoomOutGlobe(page: Page): Promise<void> {
  // A label shows that the view has drawn, and so receives gestures.
  await expect.poll(() => listSceneLabels(page)).not.toEqual([]);
  await performGesture(page, createPinch(GLOBE_CENTER, 340, 60));
}

/** Opens the Station Editor and enters `query` in its search field. */
export async function searchPlaces(page: Page, query: string): Promise<void> {
  await getTab(page, 'Stations').tap();
  await getButton(page, 'Add station').first().tap();
  await getField(page, 'Search for a place').fill(query);
}

export async function openSkyView(page: Page): Promise<void> {
  await getTab(page, 'Sky').tap();
  await getButton(page, 'Sky View').tap();
  await getSky(page).waitFor();
}

/** Centres Sky View on the first result for `query`. */
export async function searchSkyView(page: Page, query: string): Promise<void> {
  await getButton(page, 'Search the sky').tap();
  const searchField = getSkySearchField(page);
  await searchField.fill(query);
  await searchField.press('Enter');
}
