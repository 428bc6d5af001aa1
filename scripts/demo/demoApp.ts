import { expect, type Page } from '@playwright/test';

import sampleKpValues from '@dev/upstream/sampleKpValues.json';
import type { UpstreamControl } from '@dev/upstream/upstreamControl';
import { createStations, EDINBURGH, FAIRBANKS, HOBART, TROMSO } from '@test/fixtures';

import { getGlobe, openApp } from '../../e2e/support/app';

const REYKJAVIK = { name: 'Reykjavík', lat: 64.15, lon: -21.94, timeZone: 'Atlantic/Reykjavik' };
const STATIONS = createStations(
  { ...TROMSO, notify: true },
  REYKJAVIK,
  EDINBURGH,
  HOBART,
  FAIRBANKS,
);

/** The sample forecast, with the peak of its storm moved to around midnight in Tromsø. */
const KP_VALUES = [4.33, 5.67, 4.67, 4.33, ...sampleKpValues.slice(4)];

/** Opens the Globe on Tromsø, and resolves when the forecast and the textures have loaded. */
export async function openDemoApp(
  page: Page,
  upstream: UpstreamControl,
  safeAreaInsets: { top: number; bottom: number },
): Promise<void> {
  await upstream.setKpValues(KP_VALUES);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await openApp(page, { stations: STATIONS, settings: { selectedStationId: STATIONS[0].id } });
  await expect(getGlobe(page)).toHaveAccessibleName(/auroral ovals at Kp/);
  await page.waitForLoadState('networkidle');
}

/** Sends one reading from the browser's stand-in motion sensor. */
export async function setMagneticHeading(page: Page, headingDeg: number): Promise<void> {
  await page.evaluate((query) => {
    history.replaceState(null, '', query);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `?heading=${headingDeg}`);
}
