import fc from 'fast-check';

import { getDistanceKm } from '@/domain/geo/greatCircle';
import { convertToGeoPosition } from '@/domain/geo/vector';
import { projectToScreen } from '@/rendering/labels/screenSpace';
import { arbitraryPosition } from '@test/arbitraries';

import { OrbitCamera } from './OrbitCamera';
import { getHomePosition } from './homePosition';
import { findGroundPosition } from './scene/picking';

const VIEWPORT = { width: 390, height: 844, pixelRatio: 3 };
const FRAME = { deltaMs: 16, viewport: VIEWPORT, isMotionReduced: false };
const FREE_AREA = { bounds: { x: 0, y: 100, width: 390, height: 400 }, obstacles: [] };
const CENTER = { x: 195, y: 300 };

function createCamera(position = { lat: 0, lon: 0 }) {
  const camera = new OrbitCamera(jest.fn());
  camera.setFreeArea(FREE_AREA);
  camera.flyToPosition(position);
  camera.advanceFrame(FRAME);
  return camera;
}

function getSubpoint(camera) {
  camera.advanceFrame(FRAME);
  return convertToGeoPosition(camera.position.toArray());
}

test('any position that the camera opens on is at the centre of the free area', () => {
  fc.assert(
    fc.property(arbitraryPosition, (position) => {
      const picked = findGroundPosition(CENTER, createCamera(position), VIEWPORT);
      return getDistanceKm(picked, position) < 1;
    }),
  );
});

test.each([1, 4, 100])('the ground follows the finger after a pinch by %d', (scale) => {
  const camera = createCamera();
  camera.zoomView(scale);
  camera.panView(20, -10);
  camera.advanceFrame(FRAME);
  expect(projectToScreen([1, 0, 0], camera, VIEWPORT)).toEqual({
    x: expect.closeTo(215, 0),
    y: expect.closeTo(290, 0),
  });
});

test('a drag crosses the pole', () => {
  const camera = createCamera({ lat: 80, lon: 20 });
  camera.panView(0, 100);
  expect(getSubpoint(camera).lon).toBeCloseTo(-160);
});

test('a clockwise quarter turn puts north on the right', () => {
  const camera = createCamera();
  camera.rollView(Math.PI / 2);
  camera.advanceFrame(FRAME);
  expect(projectToScreen([0, 0, 1], camera, VIEWPORT).x).toBeGreaterThan(350);
});

test('a fling to the right keeps turning the globe westwards', () => {
  const camera = createCamera();
  camera.startInertia(800, 0);
  const firstLon = getSubpoint(camera).lon;
  expect(getSubpoint(camera).lon).toBeLessThan(firstLon);
});

test('inertia ends within three seconds', () => {
  const camera = createCamera();
  camera.startInertia(3000, 0);
  const results = Array.from({ length: 180 }, () => camera.advanceFrame(FRAME));
  expect(results.at(-1)).toBe(false);
});

test.each([
  [1000, 1.05],
  [0, 500],
])('a pinch by %d stops at %d Earth radii', (scale, expectedDistance) => {
  const camera = createCamera();
  camera.zoomView(scale);
  expect(camera.distance).toBe(expectedDistance);
});

test.each([100, 4, 1, 0.25, 0.1, 0.01])(
  'a 16-bit depth buffer separates the aurora from the ground after a pinch by %d',
  (scale) => {
    const camera = createCamera();
    camera.zoomView(scale);
    camera.advanceFrame(FRAME);
    const getDepthValue = (radius) =>
      Math.round(
        (0.5 + 0.5 * camera.position.clone().setLength(radius).project(camera).z) * 0xffff,
      );
    const auroraDepth = getDepthValue(1 + 110 / 6371);
    expect(auroraDepth).toBeGreaterThan(0);
    expect(auroraDepth).toBeLessThan(getDepthValue(1));
  },
);

test('with no observer, the home position at 06:00 UTC is over North America, where it is midnight', () => {
  const { lat, lon } = getHomePosition(null, Date.parse('2027-03-20T06:00:00Z'));
  expect(lat).toBeGreaterThan(35);
  expect(Math.abs(lon + 90)).toBeLessThan(15);
});
