import { screen } from '@testing-library/react-native';

import { findDrawCalls } from '../drawCalls';
import { getCameraPosition, listShownLabels } from '../drawnGlobe';
import { ISS_TLE } from '../elementSets';
import { fileAssetReader } from '../fileAssetReader';
import { createStations, TROMSO } from '../fixtures';
import { drawFrames, moveSlider, pinchGlobe, tapGlobe } from '../globeControls';
import { advanceTime, attachGlContext, pressControl, renderApp } from '../renderApp';

/** The ISS is over Europe, on the side of the Earth that the camera faces. */
const NOW_MS = Date.parse('2014-01-23T11:28:00Z');
const SECOND_TLE = { ...ISS_TLE, noradId: 49044, name: 'ISS (NAUKA)' };
/** Pinch scales that move the camera from its default distance to these many Earth radii. */
const PINCH_SCALES = { 19: 0.275, 21: 0.256, 500: 0.01 };

async function openGlobe(tles = [ISS_TLE, SECOND_TLE]) {
  const services = await renderApp({
    nowMs: NOW_MS,
    stored: { stations: createStations(TROMSO) },
    services: {
      tleClient: { fetchTles: jest.fn(async () => tles ?? Promise.reject(new Error('Offline'))) },
      assetReader: { ...fileAssetReader, loadImage: jest.fn(fileAssetReader.loadImage) },
    },
  });
  return { ...services, gl: await attachGlContext() };
}

async function zoomOutTo(distance) {
  await pinchGlobe(PINCH_SCALES[distance]);
  await advanceTime(700);
}

async function toggleLayer(name) {
  await pressControl('Layers');
  await pressControl(name, 'switch');
  await pressControl('Close');
  await drawFrames();
}

async function tapLabel(labelText) {
  const { x, y } = listShownLabels().find(({ text }) => text === labelText);
  await tapGlobe({ x: x + 10, y: y + 8 });
}

/** The number of orbits in each opaque line draw of the last frame, in descending order. */
function listOrbitCounts(gl) {
  return findDrawCalls(gl, 'uLineColor')
    .filter(({ uniforms }) => uniforms.uOpacity[0] > 0.9)
    .map(({ args }) => args[4])
    .sort((a, b) => b - a);
}

test('check 7: pinching out beyond 20 radii shows planet orbits and satellites', async () => {
  const { gl } = await openGlobe();
  expect(listOrbitCounts(gl)).toEqual([]);
  await zoomOutTo(21);
  expect(Math.hypot(...getCameraPosition(gl))).toBeCloseTo(21, 0);
  expect(listOrbitCounts(gl)).toEqual([8, 2]);
  expect(findDrawCalls(gl, 'uMarkerColor')).toMatchObject([{ args: [gl.context.POINTS, 0, 2] }]);
});

test('check 7: no orbit or satellite is drawn at 19 radii', async () => {
  const { gl } = await openGlobe();
  await zoomOutTo(19);
  expect(Math.hypot(...getCameraPosition(gl))).toBeCloseTo(19, 0);
  expect([...findDrawCalls(gl, 'uLineColor'), ...findDrawCalls(gl, 'uMarkerColor')]).toEqual([]);
});

test('the solar system is marked as not to scale', async () => {
  await openGlobe();
  await zoomOutTo(21);
  expect(screen.getByText('Not to scale')).toBeOnTheScreen();
});

test('recentring removes the solar system and its note', async () => {
  const { gl } = await openGlobe();
  await zoomOutTo(21);
  await pressControl('Recentre the globe');
  await advanceTime(1500);
  expect(findDrawCalls(gl, 'uLineColor')).toEqual([]);
  expect(screen.queryByText('Not to scale')).toBeNull();
});

test('the seven planet textures load only once the planets are in view', async () => {
  const { assetReader } = await openGlobe();
  const initialCount = assetReader.loadImage.mock.calls.length;
  await zoomOutTo(500);
  expect(assetReader.loadImage.mock.calls.length - initialCount).toBeGreaterThanOrEqual(7);
});

test('moving the time slider leaks no GL object', async () => {
  const { gl } = await openGlobe();
  await zoomOutTo(500);
  const objectCount = gl.liveObjects.size;
  await moveSlider('Forecast time', 1);
  await moveSlider('Forecast time', 2);
  expect(gl.liveObjects.size).toBe(objectCount);
});

test('the Satellites toggle hides the satellites and keeps the planets', async () => {
  const { gl } = await openGlobe();
  await zoomOutTo(21);
  await toggleLayer(/^Satellites/);
  expect(listOrbitCounts(gl)).toEqual([8]);
});

test('satellites that failed to load can be retried from the Globe', async () => {
  const { gl, tleClient } = await openGlobe(null);
  await zoomOutTo(21);
  tleClient.fetchTles.mockResolvedValue([ISS_TLE]);
  await pressControl(/No satellite data/);
  await drawFrames();
  expect(listOrbitCounts(gl)).toEqual([8, 1]);
});

test.each([
  ['ISS (ZARYA)', 21],
  ['Neptune', 500],
])('tapping %s opens its detail', async (name, distance) => {
  await openGlobe();
  await zoomOutTo(distance);
  await tapLabel(name);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('the Sounding rockets toggle draws 12 arcs of 32 segments', async () => {
  const { gl } = await openGlobe();
  await toggleLayer(/^Sounding rockets/);
  const indicesPerSegment = 6;
  expect(findDrawCalls(gl, 'uLineColor')[0].args[1]).toBe(12 * 32 * indicesPerSegment);
});

test('tapping a rocket at the default zoom opens its detail', async () => {
  await openGlobe();
  await toggleLayer(/^Sounding rockets/);
  await tapLabel('MICA');
  expect(screen.getByRole('heading', { name: 'MICA' })).toBeOnTheScreen();
});

test('the note on the rocket arcs leads to every flight', async () => {
  await openGlobe();
  await toggleLayer(/^Sounding rockets/);
  await pressControl(/arcs approximate/);
  await pressControl(/ICI-3/);
  expect(screen.getByLabelText('Highest point: 354 km')).toBeOnTheScreen();
});
