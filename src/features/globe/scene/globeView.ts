import { Color, Scene } from 'three';

import { getJ2000ToEarthFixedMatrix } from '@/domain/astronomy/frames';
import { getSubsolarPosition } from '@/domain/astronomy/sun';
import type { GeoPosition } from '@/domain/geo/position';
import { convertToUnitVector } from '@/domain/geo/vector';
import type { SkyObject } from '@/domain/skyObject';
import type { Observer } from '@/domain/stations/station';
import { SPACE_LABEL_CAPACITIES, SpaceScene } from '@/features/space/scene/SpaceScene';
import { SPACE_VIEW_DISTANCE } from '@/features/space/scene/types';
import type { LabelPool } from '@/rendering/labels/LabelPool';
import type { Label, LabelCapacities } from '@/rendering/labels/layOutLabels';
import {
  createFullArea,
  createSquare,
  getFocalLength,
  type ScreenPoint,
  type ScreenSize,
} from '@/rendering/labels/screenSpace';
import { createBrightStarsLayer } from '@/rendering/layers/brightStarsLayer';
import type { Layer, RenderContext, SceneView } from '@/rendering/types';

import { createAtmosphereLayer } from './atmosphereLayer';
import { createAuroraLayer } from './auroraLayer';
import { createEarthLayer } from './earthLayer';
import { findGroundPosition, findTouchedTarget } from './picking';
import { createPinLayer, type ProjectedPin } from './pinLayer';
import type { GlobeInput, GlobeLayerInput } from './types';
import type { OrbitCamera } from '../OrbitCamera';

export const GLOBE_LABEL_CAPACITIES: LabelCapacities = { pin: 12, ...SPACE_LABEL_CAPACITIES };

const REFERENCE_MAGNITUDE = 6.6;
// In points.
const REFERENCE_FOCAL_LENGTH = 630;
const PIN_RADIUS = 9;
const PIN_LABEL_DISTANCE = 11;

export interface GlobeView extends SceneView<GlobeInput> {
  /** The pinned observer or the object that is drawn or labelled at `point` in the last frame. */
  pickTarget: (point: ScreenPoint) => Observer | SkyObject | null;
  pickGroundPosition: (point: ScreenPoint) => GeoPosition | null;
}

export function createGlobeView(
  context: RenderContext,
  camera: OrbitCamera,
  labelPool: LabelPool,
): GlobeView {
  const starLayer = createBrightStarsLayer(context);
  const auroraLayer = createAuroraLayer(context);
  const pinLayer = createPinLayer(context);
  const layers: Layer<GlobeLayerInput>[] = [
    createEarthLayer(context),
    createAtmosphereLayer(context),
    auroraLayer,
    pinLayer,
  ];
  const space = new SpaceScene(context, camera);
  const scene = new Scene().add(
    starLayer.object,
    space.object,
    ...layers.map((layer) => layer.object),
  );
  let layerInput: GlobeLayerInput;
  let viewport: ScreenSize = { width: 1, height: 1 };
  let projectedPins: ProjectedPin[] = [];

  return {
    scene,
    camera,
    update(input) {
      layerInput = {
        ...input,
        j2000ToWorld: getJ2000ToEarthFixedMatrix(input.timeMs),
        sunDirection: convertToUnitVector(getSubsolarPosition(input.timeMs)),
      };
      scene.background = new Color(input.backgroundColor);
      starLayer.object.visible = input.layers.stars;
      layers.forEach((layer) => layer.update(layerInput));
    },
    prepareFrame(frame) {
      const isCameraMoving = camera.advanceFrame(frame);
      viewport = frame.viewport;
      starLayer.update({
        j2000ToWorld: layerInput.j2000ToWorld,
        limitingMagnitude: getLimitingMagnitude(getFocalLength(camera, viewport)),
      });
      projectedPins = pinLayer.projectPins(camera, viewport);
      const freeArea = camera.freeArea ?? createFullArea(viewport);
      const { labels, obstacles } = space.prepareFrame(layerInput, frame, freeArea.bounds);
      const pinRects = projectedPins.map(({ anchor }) => createSquare(anchor, PIN_RADIUS));
      labelPool.showLabels([...projectedPins.map(createPinLabel), ...labels], freeArea.bounds, [
        ...freeArea.obstacles,
        ...pinRects,
        ...obstacles,
      ]);
      const isAuroraAnimating =
        auroraLayer.object.visible &&
        camera.distance < SPACE_VIEW_DISTANCE &&
        !frame.isMotionReduced;
      return isCameraMoving || isAuroraAnimating || space.isFading;
    },
    pickTarget(point) {
      const pins = projectedPins.map(({ observer, anchor }) => ({
        id: getLabelId(observer),
        object: observer,
        anchor,
      }));
      const targets = [...pins, ...space.projectObjects()];
      const labelId = labelPool.findLabelAt(point)?.id;
      const target =
        targets.find(({ id }) => id === labelId) ??
        findTouchedTarget(targets, point) ??
        findTouchedTarget(space.projectStars(), point);
      return target?.object ?? null;
    },
    pickGroundPosition: (point) => findGroundPosition(point, camera, viewport),
  };
}

/** A shorter focal length packs the stars more densely, so fewer are drawn. */
function getLimitingMagnitude(focalLength: number): number {
  return REFERENCE_MAGNITUDE + 2.5 * Math.log10(focalLength / REFERENCE_FOCAL_LENGTH);
}

function getLabelId({ id, name }: Observer): string {
  return id ?? name;
}

function createPinLabel({ observer, isSelected, labelText, anchor }: ProjectedPin): Label {
  return {
    id: getLabelId(observer),
    text: labelText,
    variant: 'pin',
    anchor,
    anchorRadius: PIN_LABEL_DISTANCE,
    priority: Number(isSelected),
  };
}
