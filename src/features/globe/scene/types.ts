import type { RotationMatrix } from '@/domain/astronomy/frames';
import type { Vector } from '@/domain/geo/vector';
import type { Satellite } from '@/domain/satellites/satellite';
import type { Layers } from '@/domain/settings/settings';
import type { Observer } from '@/domain/stations/station';
import type { TimelineKp } from '@/features/timeline/timelineKp';

export interface Pin {
  observer: Observer;
  isSelected: boolean;
}

export interface GlobeInput {
  timeMs: number;
  kp: TimelineKp;
  epochYear: number;
  layers: Layers;
  pins: readonly Pin[];
  satellites: readonly Satellite[];
  backgroundColor: string;
}

/** What each layer receives. The scene is Earth-fixed, as `Vector` is, in Earth radii. */
export interface GlobeLayerInput extends GlobeInput {
  j2000ToWorld: RotationMatrix;
  /** A unit vector. */
  sunDirection: Vector;
}

/** These share a centre, so three cannot sort them by distance. Other objects use the default, 0. */
export const RENDER_ORDER = { earth: -30, atmosphere: -20, aurora: -10, pins: 10 };
