import type { Object3D, PerspectiveCamera } from 'three';

import type { RotationMatrix } from '@/domain/astronomy/frames';
import type { Vector } from '@/domain/geo/vector';
import type { Satellite } from '@/domain/satellites/satellite';
import type { Layers } from '@/domain/settings/settings';
import type { SkyObject } from '@/domain/skyObject';
import type { LabelVariant } from '@/rendering/labels/labelVariants';
import type { ScreenRect, ScreenSize } from '@/rendering/labels/screenSpace';

/** In Earth radii. Satellites and the solar system appear beyond this camera distance. */
export const SPACE_VIEW_DISTANCE = 20;

/** The world frame is Earth-fixed, in Earth radii. */
export interface SpaceInput {
  timeMs: number;
  layers: Layers;
  satellites: readonly Satellite[];
  j2000ToWorld: RotationMatrix;
  /** A unit vector. */
  sunDirection: Vector;
}

export interface SpaceFrame {
  input: SpaceInput;
  camera: PerspectiveCamera;
  viewport: ScreenSize;
  /** The part of the viewport between the header and the card. */
  bounds: ScreenRect;
  /** Eases from 0 to 1 after the camera passes `SPACE_VIEW_DISTANCE`. */
  fadeFraction: number;
}

/** Something that can be labelled and tapped. */
export interface SpaceTarget {
  id: string;
  /** Null for the Earth, which has no Object Detail. */
  object: SkyObject | null;
  position: Vector;
  /** 0 for a point. */
  radius: number;
  text: string;
  variant: LabelVariant;
}

export interface SpaceLayer {
  object: Object3D;
  /** Called before `prepareFrame` when the input has changed. */
  update?: (input: SpaceInput) => void;
  /** Returns the targets to label, the most important first. */
  prepareFrame: (frame: SpaceFrame) => SpaceTarget[];
  /** Every target that can be tapped, where those are more than the labelled ones. */
  listTargets?: (frame: SpaceFrame) => SpaceTarget[];
}
