import { CGM_GRID } from './cgmGrid';
import { convertFromDipoleFrame, convertToDipoleFrame, type CgmPosition } from './dipole';
import { getMagneticEpoch } from './epoch';
import { normalizeAzimuth, toRadians } from '../geo/angles';
import type { GeoPosition } from '../geo/position';
import {
  addVectors,
  convertToGeoPosition,
  convertToUnitVector,
  getVectorLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '../geo/vector';
import { assertFiniteNumbers } from '../math';

const { minLat, latStep, rowCount, lonStep, columnCount, offsetScale } = CGM_GRID;

// Parameters of the damped iteration in `convertToCgmPosition`.
const MAX_ITERATION_COUNT = 12;
const DAMPING_FACTOR = 0.7;
const TOLERANCE_RAD = toRadians(0.01);

/** Bilinear in the grid. Equatorward of the grid, its first row is used. */
function interpolateOffset({ cgmLat, cgmLon }: CgmPosition, offsets: number[]): Vector {
  const rowOffset = Math.max(0, Math.abs(cgmLat) - minLat) / latStep;
  const row = Math.min(Math.floor(rowOffset), rowCount - 2);
  const rowFraction = rowOffset - row;
  const columnOffset = normalizeAzimuth(cgmLon) / lonStep;
  const column = Math.floor(columnOffset);
  const columnFraction = columnOffset - column;

  const rowLength = 3 * columnCount;
  const rowStart = (cgmLat < 0 ? rowCount + row : row) * rowLength;
  const west = rowStart + 3 * column;
  const east = rowStart + 3 * ((column + 1) % columnCount);
  const offset: [number, number, number] = [0, 0, 0];
  for (let axis = 0; axis < 3; axis++) {
    const westValue =
      offsets[west + axis] * (1 - rowFraction) + offsets[west + axis + rowLength] * rowFraction;
    const eastValue =
      offsets[east + axis] * (1 - rowFraction) + offsets[east + axis + rowLength] * rowFraction;
    offset[axis] = (westValue + (eastValue - westValue) * columnFraction) / offsetScale;
  }
  return offset;
}

/** The Earth-fixed unit vector of the point below a CGM position at 110 km. */
export function convertCgmToUnitVector(cgmPosition: CgmPosition, epochYear: number): Vector {
  const { axes, offsets } = getMagneticEpoch(epochYear);
  return normalizeVector(
    addVectors(convertFromDipoleFrame(cgmPosition, axes), interpolateOffset(cgmPosition, offsets)),
  );
}

export function convertFromCgmPosition(cgmPosition: CgmPosition, epochYear: number): GeoPosition {
  return convertToGeoPosition(convertCgmToUnitVector(cgmPosition, epochYear));
}

/** CGM coordinates at 110 km. Within 30° of the magnetic equator they are only approximate. */
export function convertToCgmPosition(position: GeoPosition, epochYear: number): CgmPosition {
  assertFiniteNumbers({ lat: position.lat, lon: position.lon, epochYear });
  const { axes } = getMagneticEpoch(epochYear);
  const target = convertToUnitVector(position);
  let estimate = target;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const reached = convertCgmToUnitVector(convertToDipoleFrame(estimate, axes), epochYear);
    const error = subtractVectors(target, reached);
    // The first error is the whole offset, which varies slowly enough to apply undamped.
    estimate = addVectors(estimate, scaleVector(error, iteration === 0 ? 1 : DAMPING_FACTOR));
    if (getVectorLength(error) < TOLERANCE_RAD) break;
  }
  return convertToDipoleFrame(estimate, axes);
}
