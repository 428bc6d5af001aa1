import { getDestination } from '@/domain/geo/greatCircle';
import { EARTH_RADIUS_KM, type GeoPosition } from '@/domain/geo/position';
import { lerp } from '@/domain/math';
import type { TrajectoryPoint } from '@/domain/rockets/rockets';

/** In km³/s². */
const EARTH_GRAVITATIONAL_PARAMETER = 398_600.4;
/** Even, so that one point is the apogee. */
const SEGMENT_COUNT = 32;

interface ArcParameters {
  site: GeoPosition;
  apogeeKm: number;
  azimuthDeg: number;
  rangeKm: number;
}

/** A Kepler ellipse over a non-rotating Earth, without thrust or drag. */
export function computeBallisticArc({
  site,
  apogeeKm,
  azimuthDeg,
  rangeKm,
}: ArcParameters): TrajectoryPoint[] {
  const apogeeRadiusKm = EARTH_RADIUS_KM + apogeeKm;
  const halfRangeRad = rangeKm / EARTH_RADIUS_KM / 2;
  const eccentricity = apogeeKm / (apogeeRadiusKm - EARTH_RADIUS_KM * Math.cos(halfRangeRad));
  const semiMajorKm = apogeeRadiusKm / (1 + eccentricity);
  const semiMinorKm = semiMajorKm * Math.sqrt(1 - eccentricity ** 2);
  const meanMotion = Math.sqrt(EARTH_GRAVITATIONAL_PARAMETER / semiMajorKm ** 3);

  // The eccentric anomaly is measured from the apogee, which flips the sign in Kepler's equation.
  const impactAnomaly = Math.acos((EARTH_RADIUS_KM / semiMajorKm - 1) / eccentricity);
  const getSecondsFromApogee = (anomaly: number) =>
    (anomaly + eccentricity * Math.sin(anomaly)) / meanMotion;

  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const anomaly = lerp(-impactAnomaly, impactAnomaly, index / SEGMENT_COUNT);
    const upKm = semiMajorKm * (Math.cos(anomaly) + eccentricity);
    const forwardKm = semiMinorKm * Math.sin(anomaly);
    const distanceKm = (halfRangeRad + Math.atan2(forwardKm, upKm)) * EARTH_RADIUS_KM;
    return {
      t: getSecondsFromApogee(impactAnomaly) + getSecondsFromApogee(anomaly),
      ...getDestination(site, azimuthDeg, distanceKm),
      altKm: Math.hypot(upKm, forwardKm) - EARTH_RADIUS_KM,
    };
  });
}
