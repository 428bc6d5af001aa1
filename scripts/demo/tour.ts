import type { Page } from '@playwright/test';

import { lerp } from '@/domain/math';

import type { Recorder } from './Recorder';
import { setMagneticHeading } from './demoApp';
import { setCaption } from './overlay';
import {
  getButton,
  getGlobe,
  getSky,
  getSkySearchField,
  getSwitch,
  getTab,
  GLOBE_CENTER,
} from '../../e2e/support/app';
import { createDrag, createPinch, getCenter } from '../../e2e/support/gestures';

/** Each scene starts on the screen where the previous one ends. */
export const TOUR_SCENES = [
  recordGlobe,
  recordTimeSlider,
  recordForecast,
  recordStations,
  recordCompass,
  recordSkyView,
  recordLaser,
  recordSolarSystem,
  recordAlerts,
];

async function recordGlobe(page: Page, recorder: Recorder) {
  await setCaption(page, 'See where the aurora is now');
  await recorder.skipUntilVisible(getGlobe(page));
  await recorder.recordMotion(0.6);
  await recorder.recordGesture(1.8, createDrag({ x: 130, y: 420 }, 90, 60));
  await recorder.recordGesture(1.5, createPinch({ x: 196, y: 520 }, 140, 220));
  await recorder.recordMotion(0.3);
}

async function recordTimeSlider(page: Page, recorder: Recorder) {
  await setCaption(page, 'Slide ahead to watch a storm arrive');
  const { y } = await getCenter(page.getByRole('slider', { name: 'Forecast time' }));
  await recorder.recordGesture(2.8, createDrag({ x: 38, y }, 72, 0));
  await recorder.recordMotion(0.3);
}

async function recordForecast(page: Page, recorder: Recorder) {
  await recorder.recordTap(getTab(page, 'Forecast'));
  const kpChart = page.getByLabel(/^Kp chart/);
  await recorder.skipUntilVisible(kpChart);
  await setCaption(page, 'Know when to go out tonight');
  await recorder.recordStill(4);
  await setCaption(page, 'Read three days of Kp forecast');
  const { y } = await getCenter(kpChart);
  await recorder.recordGesture(2, createDrag({ x: 330, y }, -260, 0));
  await recorder.recordStill(1.4);
}

async function recordStations(page: Page, recorder: Recorder) {
  await recorder.recordTap(getTab(page, 'Stations'));
  await recorder.skipUntilVisible(getButton(page, 'Edit Tromsø'));
  await setCaption(page, 'Compare your own places');
  await recorder.recordStill(4);
}

async function recordCompass(page: Page, recorder: Recorder) {
  const [startHeadingDeg, endHeadingDeg] = [150, 258];
  await setMagneticHeading(page, startHeadingDeg);
  await recorder.recordTap(getTab(page, 'Sky'));
  await recorder.skipUntilVisible(page.getByText(/^Facing/));
  await setCaption(page, 'Turn to find the oval and the Moon');
  await recorder.recordStill(0.8);
  await recorder.recordMotion(2.4, (fraction) =>
    setMagneticHeading(page, lerp(startHeadingDeg, endHeadingDeg, fraction)),
  );
  // The app's low-pass filter needs further readings to converge.
  await recorder.recordMotion(0.5, () => setMagneticHeading(page, endHeadingDeg));
  await recorder.recordStill(1.2);
}

async function recordSkyView(page: Page, recorder: Recorder) {
  await recorder.recordTap(getButton(page, 'Sky View'));
  await recorder.skipUntilVisible(getSky(page));
  await setCaption(page, 'Preview the aurora in your sky');
  await recorder.recordMotion(0.5);
  await recorder.recordGesture(2.3, createDrag({ x: 110, y: 480 }, 170, 20));
  await recorder.recordMotion(0.6);
}

async function recordLaser(page: Page, recorder: Recorder) {
  await setCaption(page, 'Find a star and point the laser at it');
  await recorder.recordTap(getButton(page, 'Search the sky'));
  const searchField = getSkySearchField(page);
  await recorder.skipUntilVisible(searchField);
  await searchField.fill('Deneb');
  await recorder.recordStill(1);
  await searchField.press('Enter');
  await recorder.recordMotion(1);
  await recorder.recordTap(getSwitch(page, 'Laser pointer'));
  await recorder.recordMotion(2.2);
  await getButton(page, 'Back').tap();
  await recorder.skipUntilVisible(getTab(page, 'Globe'));
}

async function recordSolarSystem(page: Page, recorder: Recorder) {
  await getTab(page, 'Globe').tap();
  await getButton(page, 'Now').tap();
  await recorder.skipUntilVisible(getGlobe(page));
  await setCaption(page, 'Zoom out to satellites and planets');
  await recorder.recordGesture(2, createPinch(GLOBE_CENTER, 340, 62));
  await recorder.recordMotion(0.8);
  await recorder.recordGesture(2.5, createPinch(GLOBE_CENTER, 340, 52));
  await recorder.recordMotion(1.6);
}

async function recordAlerts(page: Page, recorder: Recorder) {
  await recorder.recordTap(getTab(page, 'Settings'));
  await recorder.skipUntilVisible(getSwitch(page, 'Storm alerts'));
  await setCaption(page, 'Get an alert before a storm');
  await recorder.recordStill(1.2);
  await recorder.recordTap(getSwitch(page, 'Storm alerts'));
  await recorder.recordMotion(0.3);
  await recorder.skipUntilVisible(page.getByLabel(/^Alert status: Active/));
  await recorder.recordStill(3);
}
