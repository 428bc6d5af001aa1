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

type Hemisphere = 'north' | 'south';

export interface HemisphereOval {
  band: BandEdges;
  cusp: BandEdges;
}

/** One model's ovals on the Earth at one instant. Compute it once for any number of observers. */
export interface Oval extends OvalParameters {
  sunMagneticLon: number;
  /** Computed on first use, because one observer needs only one hemisphere. */
  getHemisphere: (hemisphere: Hemisphere) => HemisphereOval;
}

export function computeOval({ model, kp, timeMs, epochYear }: OvalParameters): Oval {
  const sunMagneticLon = getSunMagneticLongitude(timeMs, epochYear);
  const hemispheres: Partial<Record<Hemisphere, HemisphereOval>> = {};

  function locateEdges(
    meridians: readonly MeridianBoundaries[],
    hemisphere: Hemisphere,
  ): BandEdges {
    const sign = hemisphere === 'north' ? 1 : -1;
    const edges: BandEdges = { poleward: [], equatorward: [] };
    for (const { polewardLat, equatorwardLat, mltHours } of meridians) {
      const cgmLon = getCgmLongitude(mltHours, sunMagneticLon);
      edges.poleward.push(
        convertCgmToUnitVector({ cgmLat: sign * polewardLat, cgmLon }, epochYear),
      );
      edges.equatorward.push(
        convertCgmToUnitVector({ cgmLat: sign * equatorwardLat, cgmLon }, epochYear),
      );
    }
    return edges;
  }

  function getHemisphere(hemisphere: Hemisphere): HemisphereOval {
    hemispheres[hemisphere] ??= {
      band: locateEdges(computeOvalMeridians(model, kp), hemisphere),
      cusp: locateEdges(computeCuspMeridians(kp), hemisphere),
    };
    return hemispheres[hemisphere];
  }

  return { model, kp, timeMs, epochYear, sunMagneticLon, getHemisphere };
}
