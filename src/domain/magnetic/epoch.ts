import gridEpochs from '@assets/data/cgm-grid.json';

import { CGM_GRID } from './cgmGrid';
import { computeDipoleAxes, type DipoleAxes } from './dipole';
import { clamp, lerp } from '../math';

const LAST_YEAR = CGM_GRID.firstYear + (gridEpochs.length - 1) * CGM_GRID.yearStep;

/** The field of one year: its dipole frame, and offsets in the layout of `CGM_GRID`. */
interface MagneticEpoch {
  axes: DipoleAxes;
  offsets: number[];
}

const epochsByYear = new Map<number, MagneticEpoch>();

/** The magnetic epoch that is in force at `timeMs`. */
export function getEpochYear(timeMs: number): number {
  return new Date(timeMs).getUTCFullYear();
}

/** `epochYear` is rounded to a whole year. Outside the IGRF's range, the nearest year is used. */
export function getMagneticEpoch(epochYear: number): MagneticEpoch {
  const year = clamp(Math.round(epochYear), CGM_GRID.firstYear, LAST_YEAR);
  let epoch = epochsByYear.get(year);
  if (!epoch) {
    epoch = interpolateEpoch(year);
    epochsByYear.set(year, epoch);
  }
  return epoch;
}

function interpolateEpoch(year: number): MagneticEpoch {
  const epochOffset = (year - CGM_GRID.firstYear) / CGM_GRID.yearStep;
  const earlier = gridEpochs[Math.floor(epochOffset)];
  const later = gridEpochs[Math.ceil(epochOffset)];
  const interpolateValues = (key: 'dipole' | 'offsets') =>
    earlier[key].map((value, index) => lerp(value, later[key][index], epochOffset % 1));
  return {
    axes: computeDipoleAxes(interpolateValues('dipole')),
    offsets: interpolateValues('offsets'),
  };
}
