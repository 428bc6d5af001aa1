import { getAngleBetween } from '@/domain/geo/vector';
import { getJ2000Direction } from '@/domain/stars/star';

import type { SourceStar } from './sourceCatalogs';

const ARCSECONDS_PER_DEGREE = 3600;
const MAX_DISTANCE_ARCSEC = 60;
const MAX_MAGNITUDE_DIFFERENCE = 1.5;
/** Within this distance any magnitude matches: catalogues disagree about variable stars. */
const SAME_POSITION_ARCSEC = 10;
const ARCSECONDS_PER_MAGNITUDE = 20;

function getZoneIndex(star: SourceStar): number {
  return Math.floor(((star.dec + 90) * ARCSECONDS_PER_DEGREE) / MAX_DISTANCE_ARCSEC);
}

/** Lower for a better match, and Infinity when `a` and `b` cannot be the same star. */
function getMatchCost(a: SourceStar, b: SourceStar): number {
  const distanceArcsec =
    getAngleBetween(getJ2000Direction(a), getJ2000Direction(b)) * ARCSECONDS_PER_DEGREE;
  const magnitudeDifference = Math.abs(a.mag - b.mag);
  const limitArcsec =
    magnitudeDifference < MAX_MAGNITUDE_DIFFERENCE ? MAX_DISTANCE_ARCSEC : SAME_POSITION_ARCSEC;
  if (distanceArcsec > limitArcsec) return Infinity;
  return distanceArcsec + magnitudeDifference * ARCSECONDS_PER_MAGNITUDE;
}

/** For each of `targets` in order, its best match among the `candidates` not yet matched. */
export function crossMatchStars<Candidate extends SourceStar>(
  targets: SourceStar[],
  candidates: Candidate[],
): (Candidate | undefined)[] {
  const declinationZones: Candidate[][] = [];
  for (const candidate of candidates) {
    (declinationZones[getZoneIndex(candidate)] ??= []).push(candidate);
  }

  const matched = new Set<Candidate>();
  return targets.map((target) => {
    const match = [-1, 0, 1]
      .flatMap((offset) => declinationZones[getZoneIndex(target) + offset] ?? [])
      .map((candidate) => ({ candidate, cost: getMatchCost(target, candidate) }))
      .filter(({ candidate, cost }) => cost < Infinity && !matched.has(candidate))
      .sort((a, b) => a.cost - b.cost)
      .at(0)?.candidate;
    if (match) matched.add(match);
    return match;
  });
}
