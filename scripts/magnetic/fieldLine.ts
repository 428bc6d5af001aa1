import { toDegrees, toRadians } from '@/domain/geo/angles';
import { EARTH_RADIUS_KM, type GeoPosition } from '@/domain/geo/position';
import {
  addVectors,
  getVectorLength,
  normalizeVector,
  scaleVector,
  type Vector,
} from '@/domain/geo/vector';
import { CGM_GRID } from '@/domain/magnetic/cgmGrid';
import {
  computeDipoleAxes,
  convertFromDipoleFrame,
  type CgmPosition,
} from '@/domain/magnetic/dipole';

import { computeMagneticField, getDipoleCoefficients, type FieldModel } from './igrf';

const WGS84_RADIUS_KM = 6378.137;
const WGS84_ECCENTRICITY_SQUARED = 6.69437999014e-3;
/** In Earth radii. Beyond it the field is a dipole to the precision of the grid. */
const MAX_START_RADIUS = 1000;
const MAX_STEP_PER_RADIUS = 0.1;
const ALTITUDE_TOLERANCE_KM = 1e-4;

function convertToGeodetic(point: Vector): GeoPosition & { altitudeKm: number } {
  const [x, y, z] = scaleVector(point, EARTH_RADIUS_KM);
  const axisDistanceKm = Math.hypot(x, y);
  let latRad = Math.atan2(z, axisDistanceKm);
  let normalRadiusKm = WGS84_RADIUS_KM;
  for (let iteration = 0; iteration < 5; iteration++) {
    const sinLat = Math.sin(latRad);
    normalRadiusKm = WGS84_RADIUS_KM / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLat ** 2);
    latRad = Math.atan2(z + WGS84_ECCENTRICITY_SQUARED * normalRadiusKm * sinLat, axisDistanceKm);
  }
  const heightKm = axisDistanceKm * Math.cos(latRad) + z * Math.sin(latRad);
  return {
    lat: toDegrees(latRad),
    lon: toDegrees(Math.atan2(y, x)),
    altitudeKm: heightKm - WGS84_RADIUS_KM ** 2 / normalRadiusKm,
  };
}

/** One fourth-order Runge-Kutta step; a negative `stepLength` moves against the field. */
function stepAlongField(model: FieldModel, point: Vector, stepLength: number): Vector {
  const getStep = (from: Vector) =>
    scaleVector(normalizeVector(computeMagneticField(model, from)), stepLength);
  const k1 = getStep(point);
  const k2 = getStep(addVectors(point, scaleVector(k1, 0.5)));
  const k3 = getStep(addVectors(point, scaleVector(k2, 0.5)));
  const k4 = getStep(addVectors(point, k3));
  return addVectors(point, scaleVector([k1, k2, k2, k3, k3, k4].reduce(addVectors), 1 / 6));
}

/** Follows the field line that defines a CGM position from the dipole equator down to 110 km. */
export function traceFieldLine(model: FieldModel, { cgmLat, cgmLon }: CgmPosition): GeoPosition {
  const sign = Math.sign(cgmLat);
  const apexRadius = 1 / Math.cos(toRadians(cgmLat)) ** 2;
  const startRadius = Math.min(apexRadius, MAX_START_RADIUS);
  const startLat = sign * toDegrees(Math.acos(Math.sqrt(startRadius / apexRadius)));
  const axes = computeDipoleAxes(getDipoleCoefficients(model));
  let point = scaleVector(convertFromDipoleFrame({ cgmLat: startLat, cgmLon }, axes), startRadius);
  let geodetic = convertToGeodetic(point);

  while (geodetic.altitudeKm - CGM_GRID.altitudeKm > ALTITUDE_TOLERANCE_KM) {
    const stepLength = Math.min(
      MAX_STEP_PER_RADIUS * getVectorLength(point),
      (geodetic.altitudeKm - CGM_GRID.altitudeKm) / EARTH_RADIUS_KM,
    );
    point = stepAlongField(model, point, sign * stepLength);
    geodetic = convertToGeodetic(point);
  }
  return { lat: geodetic.lat, lon: geodetic.lon };
}
