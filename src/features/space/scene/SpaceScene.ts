import { Group, MathUtils, type PerspectiveCamera } from 'three';

import { clamp } from '@/domain/math';
import type { LabelCapacities } from '@/rendering/labels/layOutLabels';
import type { ScreenRect } from '@/rendering/labels/screenSpace';
import type { Frame, RenderContext } from '@/rendering/types';

import { createEarthHaloLayer } from './earthHaloLayer';
import { createPlanetsLayer } from './planetsLayer';
import {
  createLabels,
  type ProjectedTarget,
  projectTargets,
  type SpaceLabels,
} from './projectTargets';
import { createRocketsLayer } from './rocketsLayer';
import { createSatellitesLayer } from './satellitesLayer';
import { listStarTargets } from './starTargets';
import { createSunMoonLayer } from './sunMoonLayer';
import {
  SPACE_VIEW_DISTANCE,
  type SpaceFrame,
  type SpaceInput,
  type SpaceLayer,
  type SpaceTarget,
} from './types';

export const SPACE_LABEL_CAPACITIES: LabelCapacities = {
  body: 10,
  orbit: 3,
  satellite: 7,
  rocket: 8,
};

const FADE_DURATION_MS = 600;

interface LayerDefinition {
  createLayer: (context: RenderContext) => SpaceLayer;
  isVisible: (frame: SpaceFrame) => boolean;
}

/** In order of label priority. */
const LAYER_DEFINITIONS: readonly LayerDefinition[] = [
  { createLayer: createEarthHaloLayer, isVisible: ({ fadeFraction }) => fadeFraction > 0 },
  { createLayer: createSunMoonLayer, isVisible: () => true },
  { createLayer: createPlanetsLayer, isVisible: ({ fadeFraction }) => fadeFraction > 0 },
  {
    createLayer: createSatellitesLayer,
    isVisible: ({ input, fadeFraction }) =>
      fadeFraction > 0 && input.layers.satellites && input.satellites.length > 0,
  },
  {
    createLayer: createRocketsLayer,
    isVisible: ({ input, fadeFraction }) => fadeFraction < 1 && input.layers.rockets,
  },
];

interface LayerSlot extends LayerDefinition {
  layer?: SpaceLayer;
  appliedInput?: SpaceInput;
  labeledTargets: SpaceTarget[];
}

/** What the Globe shows off the ground. A layer is created and updated only while it is visible. */
export class SpaceScene {
  readonly object = new Group();
  private readonly slots = LAYER_DEFINITIONS.map((definition): LayerSlot => ({
    ...definition,
    labeledTargets: [],
  }));
  private fadeProgress = 0;
  private lastFrame: SpaceFrame | null = null;

  constructor(
    private readonly context: RenderContext,
    private readonly camera: PerspectiveCamera,
  ) {}

  get isFading(): boolean {
    return this.fadeProgress !== Number(this.isCameraInSpace);
  }

  private get isCameraInSpace(): boolean {
    return this.camera.position.length() > SPACE_VIEW_DISTANCE;
  }

  prepareFrame(
    input: SpaceInput,
    { deltaMs, viewport, isMotionReduced }: Frame,
    bounds: ScreenRect,
  ): SpaceLabels {
    const step = isMotionReduced ? 1 : deltaMs / FADE_DURATION_MS;
    this.fadeProgress = clamp(this.fadeProgress + (this.isCameraInSpace ? step : -step), 0, 1);
    const fadeFraction = MathUtils.smoothstep(this.fadeProgress, 0, 1);
    const frame = { input, camera: this.camera, fadeFraction, viewport, bounds };
    this.lastFrame = frame;

    for (const slot of this.slots) this.prepareLayer(slot, frame);
    const targets = this.slots.flatMap((slot) => slot.labeledTargets);
    return createLabels(targets, this.camera, viewport);
  }

  /** The bodies, satellites and rockets that can be tapped in the last frame. */
  projectObjects(): ProjectedTarget[] {
    const frame = this.lastFrame;
    if (!frame) return [];
    const targets = this.slots
      .filter((slot) => slot.isVisible(frame))
      .flatMap(({ layer, labeledTargets }) => layer?.listTargets?.(frame) ?? labeledTargets);
    return projectTargets(targets, this.camera, frame.viewport);
  }

  /** The stars that can be tapped in the last frame. */
  projectStars(): ProjectedTarget[] {
    const frame = this.lastFrame;
    if (!frame?.input.layers.stars) return [];
    return projectTargets(listStarTargets(frame.input.j2000ToWorld), this.camera, frame.viewport);
  }

  private prepareLayer(slot: LayerSlot, frame: SpaceFrame): void {
    const isVisible = slot.isVisible(frame);
    if (slot.layer) slot.layer.object.visible = isVisible;
    slot.labeledTargets = [];
    if (!isVisible) return;

    if (!slot.layer) {
      slot.layer = slot.createLayer(this.context);
      this.object.add(slot.layer.object);
    }
    if (slot.appliedInput !== frame.input) slot.layer.update?.(frame.input);
    slot.appliedInput = frame.input;
    slot.labeledTargets = slot.layer.prepareFrame(frame);
  }
}
