import { getJ2000ToBodyFixedMatrix } from './bodyOrientation';
import { rotateVector } from './frames';
import { getGeocentricVectorKm } from './positions';
import { convertToGeoPosition, scaleVector } from '../geo/vector';

function getSubEarthPosition(body, timeIso) {
  const timeMs = Date.parse(timeIso);
  const earthDirection = scaleVector(getGeocentricVectorKm(body, timeMs), -1);
  return convertToGeoPosition(
    rotateVector(getJ2000ToBodyFixedMatrix(body, timeMs), earthDirection),
  );
}

test('the Moon’s libration matches example 53.a of Meeus’s Astronomical Algorithms', () => {
  expect(getSubEarthPosition('moon', '1992-04-12T00:00Z')).toEqual({
    lat: expect.closeTo(4.2, 1),
    lon: expect.closeTo(-1.23, 1),
  });
});

test('Saturn’s rings were edge-on on 23 March 2025', () => {
  expect(getSubEarthPosition('saturn', '2025-03-23T18:00Z').lat).toBeCloseTo(0, 1);
});
