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
  const addLongitude = ({ polewardLat, equatorwardLat, mltHours }: MeridianBoundaries) => ({
    polewardLat,
    equatorwardLat,
    cgmLon: getCgmLongitude(mltHours, sunMagneticLon),
  });
  const bandMeridians = computeOvalMeridians(model, kp).map(addLongitude);
  const cuspMeridians = computeCuspMeridians(kp).map(addLongitude);

  const locateEdges = (meridians: typeof bandMeridians, sign: number): BandEdges => ({
    poleward: meridians.map(({ polewardLat, cgmLon }) =>
      convertCgmToUnitVector({ cgmLat: sign * polewardLat, cgmLon }, epochYear),
    ),
    equatorward: meridians.map(({ equatorwardLat, cgmLon }) =>
      convertCgmToUnitVector({ cgmLat: sign * equatorwardLat, cgmLon }, epochYear),
    ),
  });
  const [north, south] = [1, -1].map((sign) => ({
    band: locateEdges(bandMeridians, sign),
    cusp: locateEdges(cuspMeridians, sign),
  }));
  return { model, kp, timeMs, epochYear, sunMagneticLon, north, south };
}
