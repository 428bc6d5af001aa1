import type { RotationMatrix } from '@/domain/astronomy/frames';
import type { GeoPosition } from '@/domain/geo/position';
import type { Vector } from '@/domain/geo/vector';
import type { SatelliteSighting } from '@/domain/satellites/positions';
import type { Satellite } from '@/domain/satellites/satellite';
import type { Layers } from '@/domain/settings/settings';
import type { StarView } from '@/domain/stars/tileSelection';
import type { AuroraChance } from '@/domain/tonight/chance';
import type { FreeArea, ScreenPoint } from '@/rendering/labels/screenSpace';
import type { Layer } from '@/rendering/types';

import type { SkySelection } from '../model/selection';
import type { SkyBodies } from '../model/skyBodies';
import type { SkyLighting } from '../model/skyLighting';

export interface SkyInput {
  observer: GeoPosition;
  timeMs: number;
  /** The sky follows the clock between updates of `timeMs`. */
  isLive: boolean;
  layers: Layers;
  epochYear: number;
  /** Null when no forecast covers `timeMs`. */
  aurora: { kp: number; chance: AuroraChance } | null;
  satellites: readonly Satellite[];
  selection: SkySelection | null;
  isLaserOn: boolean;
  /** Null until it is measured. */
  freeArea: FreeArea | null;
}

/** What one frame shows. Directions are unit vectors in the world frame. */
export interface SkyFrame {
  input: SkyInput;
  j2000ToWorld: RotationMatrix;
  bodies: SkyBodies;
  satellites: readonly SatelliteSighting[];
  lighting: SkyLighting;
  limitingMagnitude: number;
  starView: StarView;
  viewDirection: Vector;
  selectionDirection: Vector | null;
  radiansPerPoint: number;
  /** Rises from 0 to 1 as the view turns below the horizon, to show the sky behind the ground. */
  groundTransparency: number;
  /** Null behind the camera. */
  projectDirection: (direction: Vector) => ScreenPoint | null;
}

/** Updated before every frame. */
export type SkyLayer = Layer<SkyFrame>;
