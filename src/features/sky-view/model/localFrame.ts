/** Sky View's world frame has the observer at its origin, x east, y north and z up. */
import {
  getJ2000ToEarthFixedMatrix,
  rotateVector,
  type RotationMatrix,
} from '@/domain/astronomy/frames';
import { normalizeAzimuth } from '@/domain/geo/angles';
import { getLocalAxes } from '@/domain/geo/greatCircle';
import type { GeoPosition, HorizontalPosition } from '@/domain/geo/position';
import { convertToGeoPosition, convertToUnitVector, type Vector } from '@/domain/geo/vector';

export function invertRotation([x, y, z]: RotationMatrix): RotationMatrix {
  return [
    [x[0], y[0], z[0]],
    [x[1], y[1], z[1]],
    [x[2], y[2], z[2]],
  ];
}

export function getJ2000ToWorldMatrix(observer: GeoPosition, timeMs: number): RotationMatrix {
  const earthFixedToJ2000 = invertRotation(getJ2000ToEarthFixedMatrix(timeMs));
  const { east, north, up } = getLocalAxes(observer);
  const [x, y, z] = [east, north, up].map((axis) => rotateVector(earthFixedToJ2000, axis));
  return [x, y, z];
}

export function convertToWorldDirection({ azimuthDeg, elevationDeg }: HorizontalPosition): Vector {
  const [north, east, up] = convertToUnitVector({ lat: elevationDeg, lon: azimuthDeg });
  return [east, north, up];
}

export function convertFromWorldDirection([east, north, up]: Vector): HorizontalPosition {
  const { lat, lon } = convertToGeoPosition([north, east, up]);
  return { azimuthDeg: normalizeAzimuth(lon), elevationDeg: lat };
}
