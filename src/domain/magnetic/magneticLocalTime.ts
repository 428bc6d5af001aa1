import { convertToDipoleFrame } from './dipole';
import { getMagneticEpoch } from './epoch';
import { DEGREES_PER_HOUR } from '../astronomy/frames';
import { getSubsolarPosition } from '../astronomy/sun';
import { normalizeLongitude } from '../geo/angles';
import { convertToUnitVector } from '../geo/vector';
import { modulo } from '../math';

/** The CGM longitude of magnetic noon, in degrees. */
export function getSunMagneticLongitude(timeMs: number, epochYear: number): number {
  const sunDirection = convertToUnitVector(getSubsolarPosition(timeMs));
  return convertToDipoleFrame(sunDirection, getMagneticEpoch(epochYear).axes).cgmLon;
}

/** Magnetic local time (MLT) in hours: 0 midnight, 6 dawn, 12 noon, 18 dusk. */
export function getMagneticLocalTime(cgmLon: number, sunMagneticLon: number): number {
  return modulo(12 + (cgmLon - sunMagneticLon) / DEGREES_PER_HOUR, 24);
}

/** The inverse of `getMagneticLocalTime`. */
export function getCgmLongitude(mltHours: number, sunMagneticLon: number): number {
  return normalizeLongitude(sunMagneticLon + (mltHours - 12) * DEGREES_PER_HOUR);
}
