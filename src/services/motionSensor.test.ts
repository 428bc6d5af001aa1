import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import { Vector3 } from 'three';

import { toRadians } from '@/domain/geo/angles';

import { deviceMotionSensor } from './motionSensor';

jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

const TOP_EDGE = [0, 1, 0];
const RIGHT_EDGE = [1, 0, 0];
const BACK_CAMERA = [0, 0, -1];

function emitMeasurement(measurement) {
  const listener = jest.fn();
  deviceMotionSensor.subscribe(listener);
  DeviceMotion.addListener.mock.lastCall[0](measurement);
  return listener;
}

// Alpha, beta and gamma in degrees. iOS reports Core Motion's yaw, pitch and roll with x to the
// north; Android reports −azimuth, −pitch and roll from SensorManager.getOrientation.
test.each([
  {
    pose: 'flat, top to the north',
    ios: [-90, 0, 0],
    android: [0, 0, 0],
    axis: TOP_EDGE,
    expected: [0, 1, 0],
  },
  {
    pose: 'flat, top to the east',
    ios: [180, 0, 0],
    android: [-90, 0, 0],
    axis: TOP_EDGE,
    expected: [1, 0, 0],
  },
  {
    pose: 'upright, aimed west',
    ios: [0, 90, 0],
    android: [90, 90, 0],
    axis: BACK_CAMERA,
    expected: [-1, 0, 0],
  },
  {
    pose: 'aimed 30° above north',
    ios: [90, 60, 180],
    android: [180, 60, 180],
    axis: BACK_CAMERA,
    expected: [0, 0.866, 0.5],
  },
  {
    pose: 'rolled onto its right edge',
    ios: [-90, 0, 90],
    android: [0, 0, 90],
    axis: RIGHT_EDGE,
    expected: [0, 0, -1],
  },
])('maps a device that is $pose to east, north and up', ({ axis, expected, ...angles }) => {
  const [alpha, beta, gamma] = angles[Platform.OS].map(toRadians);
  const [attitude] = emitMeasurement({ rotation: { alpha, beta, gamma } }).mock.lastCall;
  expect(new Vector3(...axis).applyQuaternion(attitude).toArray()).toEqual(
    expected.map((component) => expect.closeTo(component)),
  );
});

test('skips a measurement that has no rotation', () => {
  expect(emitMeasurement({ interval: 15 })).not.toHaveBeenCalled();
});

test('unsubscribing removes the native listener', () => {
  deviceMotionSensor.subscribe(jest.fn())();
  expect(DeviceMotion.addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
