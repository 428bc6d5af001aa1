import { computeCuspMeridians } from './cusp';
import type { MeridianBoundaries } from './models/types';
import { computeOvalMeridians } from './ovalMeridians';
import type { OvalModelId } from './ovalModel';
import type { Vector } from '../geo/vector';
import { convertCgmToUnitVector } from '../magnetic/cgm';
import { getCgmLongitude, getSunMagneticLongitude } from '../magnetic/magneticLocalTime';

/** The height of the green emission at the lower border of the aurora. */
export const AURORA_ALTITUDE_KM = 110;

export interface OvalParameters {
  model: OvalModelId;
  kp: number;
  timeMs: number;
  epochYear: number;
}

/** Earth-fixed unit vectors of the ground below each edge of a band, in MLT order. */
export interface BandEdges {
  poleward: Vector[];
  equatorward: Vector[];
}

export interface HemisphereOval {
  band: BandEdges;
  cusp: BandEdges;
}

/** One model's ovals on the Earth at one instant. Compute it once for any number of observers. */
export interface Oval extends OvalParameters {
  sunMagneticLon: number;
  north: HemisphereOval;
  south: HemisphereOval;
}

export function computeOval({ model, kp, timeMs, epochYear }: OvalParameters): Oval {
  const sunMagneticLon = getSunMagneticLongitude(timeMs, epochYear);
  const bandMeridians = computeOvalMeridians(model, kp);
  const cuspMeridians = computeCuspMeridians(kp);

  const locatePoint = (cgmLat: number, mltHours: number) =>
    convertCgmToUnitVector(
      { cgmLat, cgmLon: getCgmLongitude(mltHours, sunMagneticLon) },
      epochYear,
    );
  const locateEdges = (meridians: MeridianBoundaries[], sign: number) => ({
    poleward: meridians.map(({ polewardLat, mltHours }) =>
      locatePoint(sign * polewardLat, mltHours),
    ),
    equatorward: meridians.map(({ equatorwardLat, mltHours }) =>
      locatePoint(sign * equatorwardLat, mltHours),
    ),
  });
  const [north, south] = [1, -1].map((sign) => ({
    band: locateEdges(bandMeridians, sign),
    cusp: locateEdges(cuspMeridians, sign),
  }));
  return { model, kp, timeMs, epochYear, sunMagneticLon, north, south };
}
