import { screen } from '@testing-library/react-native';

import { getDistanceKm } from '@/domain/geo/greatCircle';
import { getAngleBetween } from '@/domain/geo/vector';

import { FakeForecastClient } from '../FakeForecastClient';
import { findDrawCalls } from '../drawCalls';
import {
  getCameraPosition,
  getEquatorwardLat,
  getMagneticPole,
  listAuroraColors,
  listShownLabels,
} from '../drawnGlobe';
import { createStations } from '../fixtures';
import { dragGlobe, drawFrames, moveSlider } from '../globeControls';
import { advanceTime, attachGlContext, pressControl, renderApp, restartApp } from '../renderApp';

const GREEN = '#4ADE9B';
const VIOLET = '#B08CFF';
const CUSP_RED = '#FF5A5F';

/** Fetches at 19:00 local time, then opens the app offline ten minutes later. */
async function reopenOffline() {
  const services = await renderApp();
  services.forecastClient.isOffline = true;
  await advanceTime(10 * 60_000);
  await restartApp(services);
}

/** At 20:30 local time, the midpoint of a bin, with Kp 3.5 in the bin two days ahead only. */
async function moveSliderTwoDaysAhead() {
  const kpValues = Array.from({ length: 24 }, (_, index) => (index === 16 ? 3.5 : 1));
  await renderApp({
    nowMs: Date.parse('2027-01-10T19:30:00Z'),
    services: { forecastClient: new FakeForecastClient(kpValues) },
  });
  const gl = await attachGlContext();
  const quarterHourStepCount = 24;
  const hourStepCount = 42;
  await moveSlider('Forecast time', quarterHourStepCount + hourStepCount);
  return gl;
}

async function switchToZhangPaxton() {
  await pressControl('Layers');
  await pressControl(/Zhang–Paxton/, 'switch');
  await pressControl(/Kp boundary/, 'switch');
  await drawFrames();
}

test('check 2: a saved station has a labelled pin on the globe', async () => {
  const stations = createStations({ name: 'Camp A', lat: 69.6, lon: 19, timeZone: 'Europe/Oslo' });
  await renderApp({ stored: { stations } });
  const gl = await attachGlContext();
  expect(findDrawCalls(gl, 'uPinColor')).toMatchObject([{ args: [gl.context.POINTS, 0, 1] }]);
  expect(listShownLabels()).toMatchObject([{ text: 'Camp A' }]);
});

test('check 6: offline, the banner shows the time of the cached data', async () => {
  await reopenOffline();
  expect(screen.getByRole('alert')).toHaveTextContent('Offline – data from 19:00');
});

test('check 6: offline, the globe still rotates', async () => {
  await reopenOffline();
  const gl = await attachGlContext();
  const initialPosition = getCameraPosition(gl);
  await dragGlobe(150, 0);
  expect(getAngleBetween(initialPosition, getCameraPosition(gl))).toBeGreaterThan(20);
});

test('check 9: at +2 days the oval is drawn with the Kp of that bin', async () => {
  const gl = await moveSliderTwoDaysAhead();
  // Starkov's equatorward boundary for Kp 3.5 at 22 MLT.
  expect(getEquatorwardLat(gl, 22)).toBeCloseTo(64.57, 1);
});

test('check 9: at +2 days the label shows the date, the time and the Kp', async () => {
  await moveSliderTwoDaysAhead();
  expect(screen.getByText('Tue 12 Jan, 20:30')).toBeVisible();
  expect(screen.getByText('Kp 3.5')).toBeVisible();
});

test('check 12: the Zhang–Paxton model changes the color of the oval', async () => {
  await renderApp();
  const gl = await attachGlContext();
  expect(listAuroraColors(gl)).toEqual([GREEN, CUSP_RED]);
  await switchToZhangPaxton();
  expect(listAuroraColors(gl)).toEqual([VIOLET, CUSP_RED]);
});

test('check 12: the epoch 1950 moves the oval to the magnetic pole of that year', async () => {
  // From a field line traced through the IGRF of 1950.
  const expectedPole = { lat: 79.99, lon: -79.91 };
  await renderApp();
  const gl = await attachGlContext();
  await switchToZhangPaxton();
  expect(getDistanceKm(getMagneticPole(gl), expectedPole)).toBeGreaterThan(400);
  await pressControl('1950');
  await drawFrames();
  expect(getDistanceKm(getMagneticPole(gl), expectedPole)).toBeLessThan(10);
});
