import { createAttitude } from '@dev/createAttitude';

import { createAttitudeFilter, getHeading } from './attitude';

test.each([0, 45, 90, 135, 180])('the heading holds at a pitch of %d°', (pitchDeg) => {
  expect(getHeading(createAttitude(250, pitchDeg))).toBeCloseTo(250);
});

test('the heading holds when an upright device leans sideways', () => {
  const rotationInScreenPlane = createAttitude(30);
  expect(getHeading(createAttitude(250, 90).multiply(rotationInScreenPlane))).toBeCloseTo(250);
});

test('the filter moves from 359° to 1° through north', () => {
  const filterAttitude = createAttitudeFilter(0);
  filterAttitude(createAttitude(359));
  expect(getHeading(filterAttitude(createAttitude(1)))).toBeGreaterThan(359.1);
});

test('the filter settles within a second of readings', () => {
  const filterAttitude = createAttitudeFilter(0);
  const readings = [10, ...Array(60).fill(100)].map((headingDeg) => createAttitude(headingDeg));
  expect(getHeading(readings.map(filterAttitude).at(-1))).toBeCloseTo(100, 1);
});
