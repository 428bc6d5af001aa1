import { getHorizontalPosition } from '../astronomy/positions';
import { computeOval, type OvalParameters } from '../aurora/oval';
import { computeSkyOval, type SkyBand, type SkyOval } from '../aurora/skyOval';
import type { GeoPosition, HorizontalPosition } from '../geo/position';
import { computeViewingConditions, estimateAurora } from '../tonight/chance';
import type { AuroraInstant } from '../tonight/instant';
import type { ViewingAdvice } from '../tonight/types';
import { getViewingAdvice } from '../tonight/viewingWindow';

export interface SkyAurora extends SkyOval, AuroraInstant, OvalParameters {
  /** Null when there is no chance. */
  advice: ViewingAdvice | null;
  /** The Zhang-Paxton band behind the chance. Null without a chance, or when it equals `band`. */
  glow: SkyBand | null;
}

/** Everything that the compass shows for one observer at one instant. */
export interface SkySnapshot {
  position: GeoPosition;
  timeMs: number;
  sun: HorizontalPosition;
  moon: HorizontalPosition;
  /** Null when Kp is unknown. */
  aurora: SkyAurora | null;
}

type SnapshotParameters = Omit<OvalParameters, 'kp'> & { kp: number | null };

export function computeSkySnapshot(
  position: GeoPosition,
  parameters: SnapshotParameters,
): SkySnapshot {
  const { kp, timeMs } = parameters;
  return {
    position,
    timeMs,
    sun: getHorizontalPosition('sun', position, timeMs),
    moon: getHorizontalPosition('moon', position, timeMs),
    aurora: kp === null ? null : computeSkyAurora(position, { ...parameters, kp }),
  };
}

function computeSkyAurora(position: GeoPosition, parameters: OvalParameters): SkyAurora {
  const [conditions] = computeViewingConditions(position, [parameters.timeMs]);
  const estimate = estimateAurora(conditions, parameters.kp);
  const hasGlow = estimate.chance !== 'none' && parameters.model !== 'zhangPaxton';
  return {
    ...parameters,
    ...computeSkyOval(computeOval(parameters), position),
    chance: estimate.chance,
    sunElevationDeg: conditions.sunElevationDeg,
    advice: getViewingAdvice(position, { conditions, estimate }),
    glow: hasGlow
      ? computeSkyOval(computeOval({ ...parameters, model: 'zhangPaxton' }), position).band
      : null,
  };
}
