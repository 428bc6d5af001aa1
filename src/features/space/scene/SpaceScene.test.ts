import fc from 'fast-check';
import { Object3D, Vector3 } from 'three';

import { getJ2000ToEarthFixedMatrix } from '@/domain/astronomy/frames';
import { getSubsolarPosition } from '@/domain/astronomy/sun';
import { convertToGeoPosition, convertToUnitVector } from '@/domain/geo/vector';
import { createSatellites } from '@/domain/satellites/satellite';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { DAY_MS } from '@/domain/time/duration';
import { OrbitCamera } from '@/features/globe/OrbitCamera';
import { containsPoint } from '@/rendering/labels/screenSpace';
import { DECAYING_TLE, GEOSYNCHRONOUS_TLE, ISS_TLE } from '@test/elementSets';
import { NOW_MS } from '@test/fixtures';

import { SpaceScene } from './SpaceScene';
import { placeBody } from './placeBody';

const VIEWPORT = { width: 390, height: 520, pixelRatio: 3 };
const BOUNDS = { x: 0, y: 0, width: 390, height: 520 };
const FRAME = { deltaMs: 16, viewport: VIEWPORT, isMotionReduced: true };
const SOLSTICE_NOON_MS = Date.parse('2027-06-21T12:02Z');

const anyTime = fc.integer({ min: NOW_MS, max: Date.parse('2190-01-01') });
const anyPosition = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lon: fc.integer({ min: -180, max: 180 }),
});

function createCamera(distance, position) {
  const camera = new OrbitCamera(jest.fn());
  camera.flyToPosition(position);
  camera.advanceFrame(FRAME);
  camera.distance = distance;
  camera.advanceFrame(FRAME);
  return camera;
}

function drawScene({
  distance,
  position = { lat: 90, lon: 0 },
  timeMs = NOW_MS,
  satellites = [],
  frame = FRAME,
}) {
  const scene = new SpaceScene(
    { sharedUniforms: {}, loadTexture: jest.fn() },
    createCamera(distance, position),
  );
  const input = {
    timeMs,
    satellites,
    layers: DEFAULT_SETTINGS.layers,
    j2000ToWorld: getJ2000ToEarthFixedMatrix(timeMs),
    sunDirection: convertToUnitVector(getSubsolarPosition(timeMs)),
  };
  scene.prepareFrame(input, frame, BOUNDS);
  return scene;
}

function findTarget(scene, name) {
  return [...scene.projectObjects(), ...scene.projectStars()].find(({ text }) => text === name);
}

test('every body fits a portrait screen at 500 radii, from any side and in any year', () => {
  fc.assert(
    fc.property(anyPosition, anyTime, (position, timeMs) => {
      const targets = drawScene({ distance: 500, position, timeMs }).projectObjects();
      expect(targets.filter(({ variant }) => variant === 'body')).toHaveLength(10);
      for (const { anchor, screenRadius } of targets) {
        const offset = Math.hypot(anchor.x - VIEWPORT.width / 2, anchor.y - VIEWPORT.height / 2);
        expect(offset + screenRadius).toBeLessThan(VIEWPORT.width / 2);
      }
    }),
    { numRuns: 40 },
  );
});

test('another planet or its orbit is on screen at 21 radii, from any side and at any time', () => {
  fc.assert(
    fc.property(anyPosition, anyTime, (position, timeMs) =>
      drawScene({ distance: 21, position, timeMs })
        .projectObjects()
        .some(
          ({ text, anchor }) => /Venus|Mars|Mercury/.test(text) && containsPoint(BOUNDS, anchor),
        ),
    ),
    { numRuns: 60 },
  );
});

test('a body on screen lies clear of the near plane, however close the camera is', () => {
  const anyCoordinate = fc.double({ min: -1, max: 1, noNaN: true });
  const anyFraction = fc.double({ min: 0.01, max: 3, noNaN: true });
  fc.assert(
    fc.property(
      fc.integer({ min: 20, max: 500 }),
      anyCoordinate,
      anyCoordinate,
      anyFraction,
      (distance, x, y, nearFraction) => {
        const camera = createCamera(distance, { lat: 0, lon: 0 });
        const mesh = new Object3D();
        const position = new Vector3(x, y, -1)
          .unproject(camera)
          .lerp(camera.position, 1 - nearFraction)
          .toArray();
        placeBody(mesh, camera, { body: 'jupiter', position, sizeFactor: 1 });
        const depth = -mesh.position.applyMatrix4(camera.matrixWorldInverse).z;
        expect(depth - mesh.scale.x).toBeGreaterThan(camera.near);
      },
    ),
  );
});

test('the compressed Sun stands over the Tropic of Cancer at Greenwich noon in June', () => {
  const { position } = findTarget(drawScene({ distance: 500, timeMs: SOLSTICE_NOON_MS }), 'Sun');
  expect(convertToGeoPosition(position)).toEqual({
    lat: expect.closeTo(23.44, 1),
    lon: expect.closeTo(0, 0),
  });
});

test('the planetary orbits are drawn around the Sun', () => {
  const scene = drawScene({ distance: 500 });
  const orbits = scene.object
    .getObjectsByProperty('isMesh', true)
    .find(({ geometry }) => geometry.instanceCount === 8);
  expect(
    orbits.position.distanceTo(new Vector3(...findTarget(scene, 'Sun').position)),
  ).toBeLessThan(0.05);
});

test('the solar system fades in over several frames', () => {
  expect(drawScene({ distance: 21, frame: { ...FRAME, isMotionReduced: false } }).isFading).toBe(
    true,
  );
});

test('satellites are not propagated below 20 radii', () => {
  const satellites = createSatellites([ISS_TLE], ISS_TLE.epochUtc);
  drawScene({ distance: 19, satellites, timeMs: ISS_TLE.epochUtc + DAY_MS });
  // SGP4 stores the minutes since the epoch of its last call in `t`.
  expect(satellites[0].record.t).toBeCloseTo(0);
});

test('the ISS can be tapped on its orbit while the Earth hides it', () => {
  const timeMs = Date.parse('2014-01-23T11:18:07Z');
  const antipode = { lat: -50.24, lon: 93.61 };
  const satellites = createSatellites([ISS_TLE], timeMs);
  const scene = drawScene({ distance: 21, position: antipode, satellites, timeMs });
  expect(Math.hypot(...findTarget(scene, ISS_TLE.name).position)).toBeCloseTo(1.065, 2);
});

test('a satellite that has decayed by the slider’s time hides no other', () => {
  const satellites = [DECAYING_TLE, GEOSYNCHRONOUS_TLE].flatMap((tle) =>
    createSatellites([tle], tle.epochUtc),
  );
  const scene = drawScene({ distance: 21, satellites, timeMs: DECAYING_TLE.epochUtc + 2 * DAY_MS });
  const targets = scene.projectObjects().filter(({ variant }) => variant === 'satellite');
  expect(targets).toMatchObject([{ text: GEOSYNCHRONOUS_TLE.name }]);
});

test.each([
  ['beside', -60, true],
  ['behind', -90, false],
])('a star %s the Earth, seen from latitude %d, can be tapped: %s', (_name, lat, expected) => {
  const scene = drawScene({ distance: 3.6, position: { lat, lon: 0 } });
  expect(findTarget(scene, 'Polaris') !== undefined).toBe(expected);
});
