import { constants, sgp4, twoline2satrec, type SatRec } from 'satellite.js';

import type { SatelliteTle } from './tle';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/duration';

const MAX_ELEMENT_AGE_MS = 14 * DAY_MS;
const MAX_LOW_ORBIT_PERIOD_MS = 4 * HOUR_MS;
const UNIX_EPOCH_JULIAN_DAY = 2440587.5;
/** Perturbations raise an orbit by far less than this within the lifetime of an element set. */
const MAX_APOGEE_GROWTH = 1.01;

export interface Satellite {
  noradId: number;
  name: string;
  epochMs: number;
  periodMs: number;
  /** An upper bound on the distance from Earth's centre. */
  maxRadiusKm: number;
  /** SGP4 writes to this record, so a `Satellite` must not be frozen or stored in Redux. */
  record: SatRec;
}

function createSatellite({ noradId, name, line1, line2 }: SatelliteTle): Satellite {
  const record = twoline2satrec(line1, line2);
  return {
    noradId,
    name,
    epochMs: (record.jdsatepoch - UNIX_EPOCH_JULIAN_DAY) * DAY_MS,
    periodMs: ((2 * Math.PI) / record.no) * MINUTE_MS,
    maxRadiusKm: (1 + record.alta) * constants.earthRadius * MAX_APOGEE_GROWTH,
    record,
  };
}

/** The inertial (TEME) position in km and velocity in km/s, or null for a decayed satellite. */
export function propagateSatellite({ record, epochMs, maxRadiusKm }: Satellite, timeMs: number) {
  const state = sgp4(record, (timeMs - epochMs) / MINUTE_MS);
  if (!state) return null;
  // SGP4 reports no error for malformed elements, which give NaN, nor when an extreme drag term
  // makes the orbit diverge.
  const { x, y, z } = state.position;
  return Math.hypot(x, y, z) <= maxRadiusKm ? state : null;
}

export function isInLowOrbit({ periodMs }: Satellite): boolean {
  return periodMs <= MAX_LOW_ORBIT_PERIOD_MS;
}

export function isTleExpired({ epochUtc }: SatelliteTle, nowMs: number): boolean {
  return nowMs - epochUtc > MAX_ELEMENT_AGE_MS;
}

/** The satellites to show at `nowMs`: in orbit, with valid elements at most 14 days old. */
export function createSatellites(tles: readonly SatelliteTle[], nowMs: number): Satellite[] {
  return tles
    .filter((tle) => !isTleExpired(tle, nowMs))
    .map(createSatellite)
    .filter((satellite) => propagateSatellite(satellite, nowMs) !== null);
}
