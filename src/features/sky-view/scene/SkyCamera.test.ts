import { createAttitude } from '@dev/createAttitude';

import { SkyCamera } from './SkyCamera';

const FRAME = { deltaMs: 16, viewport: { width: 390, height: 844 }, isMotionReduced: false };

function createCamera(azimuthDeg = 180, mode = 'manual') {
  const camera = new SkyCamera(azimuthDeg, () => undefined);
  camera.setMode(mode);
  camera.advanceFrame(FRAME, null);
  return camera;
}

test('facing south, dragging the sky to the right turns the view towards the east', () => {
  const camera = createCamera();
  camera.panView(100, 0);
  expect(camera.azimuthDeg).toBeLessThan(175);
});

test('a drag stops at the zenith', () => {
  const camera = createCamera();
  camera.panView(0, 5000);
  expect(camera.elevationDeg).toBe(90);
});

test.each([
  [1000, 1],
  [0.001, 115],
])('zooming by %d stops at a field of view of %d°', (factor, expectedDeg) => {
  const camera = createCamera();
  camera.zoomView(factor);
  expect(camera.fieldOfViewDeg).toBe(expectedDeg);
});

test('tracking turns the short way across north', () => {
  const camera = createCamera(350, 'tracking');
  camera.advanceFrame({ ...FRAME, deltaMs: 200 }, { azimuthDeg: 10, elevationDeg: 20 });
  expect(Math.cos((camera.azimuthDeg * Math.PI) / 180)).toBeGreaterThan(0.98);
});

test('inertia ends within three seconds', () => {
  const camera = createCamera();
  camera.startInertia(2000, 0);
  const isMovingByFrame = Array.from({ length: 180 }, () => camera.advanceFrame(FRAME, null));
  expect([isMovingByFrame[0], isMovingByFrame.at(-1)]).toEqual([true, false]);
});

test('the view looks where the back of the phone points', () => {
  const camera = createCamera(0, 'motion');
  camera.setAttitude(createAttitude(70, 120));
  expect(camera).toMatchObject({
    azimuthDeg: expect.closeTo(70),
    elevationDeg: expect.closeTo(30),
  });
});
