import { formatIllumination, formatMoonAge } from '@/domain/astronomy/bodyText';
import type { CelestialBody, EquatorialPosition } from '@/domain/astronomy/celestialBody';
import { getMoonPhase, getMoonPhaseName } from '@/domain/astronomy/moon';
import { getBodyEphemeris } from '@/domain/astronomy/positions';
import { formatNumber } from '@/domain/formatNumber';
import { formatDistance, formatPosition } from '@/domain/geo/format';
import type { RocketTrajectory } from '@/domain/rockets/rockets';
import type { SatelliteState } from '@/domain/satellites/positions';
import type { Satellite } from '@/domain/satellites/satellite';
import type { Units } from '@/domain/settings/settings';
import { findConstellationId } from '@/domain/stars/constellationLookup';
import { getConstellation } from '@/domain/stars/constellations';
import { convertToSkyTarget, type Star } from '@/domain/stars/star';
import { formatStarDesignation } from '@/domain/stars/starNames';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import type { TimeFormatter } from '@/domain/time/timeFormatter';

import {
  formatDeclination,
  formatDuration,
  formatLongDistance,
  formatRightAscension,
  formatSpeed,
  formatStarColor,
} from './quantityText';

const LIGHT_SPEED_KM_PER_MS = 299.792458;

export type Fact = readonly [label: string, value: string];

function listCoordinateFacts({ raDeg, decDeg }: EquatorialPosition): Fact[] {
  return [
    ['Right ascension', formatRightAscension(raDeg)],
    ['Declination', formatDeclination(decDeg)],
  ];
}

function listMoonFacts(timeMs: number): Fact[] {
  const phase = getMoonPhase(timeMs);
  return [
    ['Phase', `${getMoonPhaseName(phase.phaseAngleDeg)}, ${formatIllumination(phase)} lit`],
    ['Age', formatMoonAge(phase)],
  ];
}

export function listBodyFacts(body: CelestialBody, timeMs: number, units: Units): Fact[] {
  const { raDeg, decDeg, distanceKm, magnitude } = getBodyEphemeris(body, timeMs);
  return [
    ...(body === 'moon' ? listMoonFacts(timeMs) : []),
    ['Constellation', getConstellation(findConstellationId({ ra: raDeg, dec: decDeg })).name],
    ...listCoordinateFacts({ raDeg, decDeg }),
    ['Magnitude', formatNumber(magnitude, 1)],
    ['Distance', formatLongDistance(distanceKm, units)],
    ['Its light takes', formatDuration(distanceKm / LIGHT_SPEED_KM_PER_MS)],
  ];
}

export function listStarFacts(star: Star): Fact[] {
  const facts: Fact[] = [
    ['Constellation', getConstellation(star.constellation).name],
    ...listCoordinateFacts(convertToSkyTarget(star)),
    ['Magnitude', formatNumber(star.mag, 1)],
  ];
  if (star.colorIndex !== undefined) facts.push(['Colour', formatStarColor(star.colorIndex)]);
  if (star.name !== undefined) facts.push(['Also called', formatStarDesignation(star)]);
  return facts;
}

export function listSatelliteFacts(
  { noradId, periodMs }: Satellite,
  state: SatelliteState,
  units: Units,
): Fact[] {
  return [
    ['Position', formatPosition(state)],
    ['Altitude', formatDistance(state.altitudeKm, units)],
    ['Speed', formatSpeed(state.speedKmPerS, units)],
    ['Light', state.isSunlit ? 'In sunlight' : 'In Earth’s shadow'],
    ['One orbit takes', formatDuration(periodMs)],
    ['Catalogue number', String(noradId)],
  ];
}

export function listRocketFacts(
  { launchUtc, site, vehicle, apogeeKm, modelled }: RocketTrajectory,
  units: Units,
  { formatDateWithYear, formatTime, timeZone }: TimeFormatter,
): Fact[] {
  return [
    ['Launched', `${formatDateWithYear(launchUtc)}, ${formatTime(launchUtc)} ${timeZone}`],
    ['Site', site.name],
    ['Position', formatPosition(site)],
    ['Rocket', vehicle],
    ['Highest point', formatDistance(apogeeKm, units)],
    ['Flight time', `About ${formatNumber((modelled.flightTimeS * SECOND_MS) / MINUTE_MS)} min`],
  ];
}
