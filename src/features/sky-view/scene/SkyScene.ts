import { MathUtils, PerspectiveCamera, Scene } from 'three';

import { rotateVector } from '@/domain/astronomy/frames';
import { getLimitingMagnitude, NAKED_EYE_MAGNITUDE } from '@/domain/stars/tileSelection';
import type { LabelPool } from '@/rendering/labels/LabelPool';
import {
  createFullArea,
  createSquare,
  getSightRay,
  projectToScreen,
  type ScreenPoint,
  type ScreenSize,
} from '@/rendering/labels/screenSpace';
import { createBrightStarsLayer } from '@/rendering/layers/brightStarsLayer';
import type { Frame, RenderContext, SceneView } from '@/rendering/types';
import type { Clock } from '@/services/clock';

import { AimDetector } from './AimDetector';
import type { SkyCamera } from './SkyCamera';
import { SkyEphemeris, type SkyPositions } from './SkyEphemeris';
import { pickLaserTarget, pickObject } from './pickSelection';
import { getSelectionMarker, SELECTION_RING_RADIUS, type SelectionMarker } from './selectionMarker';
import { createLabelLister, listAnchorRects } from './skyLabels';
import type { SkyFrame, SkyInput, SkyLayer } from './types';
import { getViewRadiusRad } from './visibility';
import { createAtmosphereLayer } from '../layers/atmosphereLayer';
import { createAuroraLayer } from '../layers/auroraLayer';
import { createBodiesLayer } from '../layers/bodiesLayer';
import { createConstellationLinesLayer } from '../layers/constellationLinesLayer';
import { createLaserLayer } from '../layers/laserLayer';
import { createMilkyWayLayer } from '../layers/milkyWayLayer';
import { createSatellitesLayer } from '../layers/satellitesLayer';
import { createStarTilesLayer, type StarTilesLayer } from '../layers/starTilesLayer';
import {
  convertFromWorldDirection,
  convertToWorldDirection,
  invertRotation,
} from '../model/localFrame';
import type { SkySelection } from '../model/selection';
import { getSkyLighting } from '../model/skyLighting';

/** In a narrower view the sky's rotation is fast enough to see. */
const MAX_DRIFTING_FIELD_OF_VIEW_DEG = 20;

/** The state and callbacks that outlive a GL context. None of them causes a render in each frame. */
export interface SkySceneBindings {
  skyCamera: SkyCamera;
  labelPool: LabelPool;
  clock: Clock;
  /** The animated argument of `getSkyLighting`. */
  getLightingElevation: () => number;
  showMarker: (marker: SelectionMarker | null) => void;
  /** Called when the view comes to rest with the laser on. */
  onLaserPick: (selection: SkySelection | null) => void;
}

export class SkyScene implements SceneView<SkyInput> {
  readonly scene = new Scene();
  readonly camera = new PerspectiveCamera(undefined, 1, 1, 12);
  private readonly brightStars: SkyLayer;
  private readonly starTiles: StarTilesLayer;
  private readonly layers: SkyLayer[];
  private readonly listLabels = createLabelLister();
  private readonly aimDetector = new AimDetector(() =>
    this.bindings.onLaserPick(this.pickAtCenter()),
  );
  private ephemeris: SkyEphemeris | null = null;
  private skyFrame: SkyFrame | null = null;
  private viewport: ScreenSize = { width: 1, height: 1 };

  constructor(
    context: RenderContext,
    private readonly bindings: SkySceneBindings,
  ) {
    this.brightStars = createBrightStarsLayer(context);
    this.starTiles = createStarTilesLayer(context);
    this.layers = [
      createMilkyWayLayer(context),
      this.brightStars,
      this.starTiles,
      createConstellationLinesLayer(context),
      createSatellitesLayer(context),
      createBodiesLayer(context),
      createAtmosphereLayer(context),
      createAuroraLayer(context),
      createLaserLayer(context),
    ];
    this.scene.add(...this.layers.map(({ object }) => object));
  }

  update(input: SkyInput): void {
    this.ephemeris = new SkyEphemeris(input);
    this.brightStars.object.visible = input.layers.stars;
  }

  prepareFrame(frame: Frame): boolean {
    if (!this.ephemeris) return false;
    const { skyCamera, clock } = this.bindings;
    const positions = this.ephemeris.getPositions(clock.getTimeMs());
    const { input, selectionDirection } = positions;
    const isCameraMoving = skyCamera.advanceFrame(
      frame,
      selectionDirection && convertFromWorldDirection(selectionDirection),
    );
    this.viewport = frame.viewport;
    this.updateCamera();

    const skyFrame = this.createSkyFrame(this.ephemeris, positions);
    this.skyFrame = skyFrame;
    for (const layer of this.layers) layer.update(skyFrame);
    this.updateOverlays(skyFrame);

    const isAiming =
      input.isLaserOn &&
      this.aimDetector.advanceFrame(
        skyFrame.viewDirection,
        skyFrame.radiansPerPoint,
        frame.deltaMs,
      );
    return isCameraMoving || isAiming || (!frame.isMotionReduced && hasVisibleMotion(skyFrame));
  }

  pickAtPoint(point: ScreenPoint): SkySelection | null {
    const { direction } = getSightRay(point, this.camera, this.viewport);
    return (
      this.skyFrame &&
      pickObject(direction.toArray(), this.skyFrame, this.starTiles.getDrawnTiles())
    );
  }

  pickAtCenter(): SkySelection | null {
    return this.skyFrame && pickLaserTarget(this.skyFrame, this.starTiles.getDrawnTiles());
  }

  dispose(): void {
    this.starTiles.dispose();
  }

  private updateCamera(): void {
    const {
      camera,
      viewport,
      bindings: { skyCamera },
    } = this;
    camera.fov = skyCamera.fieldOfViewDeg;
    camera.aspect = viewport.width / viewport.height;
    camera.quaternion.copy(skyCamera.getOrientation());
    camera.updateProjectionMatrix();
    camera.updateMatrixWorld();
  }

  private createSkyFrame(ephemeris: SkyEphemeris, positions: SkyPositions): SkyFrame {
    const { skyCamera, clock, getLightingElevation } = this.bindings;
    const { fieldOfViewDeg, elevationDeg } = skyCamera;
    const lighting = getSkyLighting(getLightingElevation());
    const viewDirection = convertToWorldDirection(skyCamera);
    const starView = {
      direction: rotateVector(invertRotation(positions.j2000ToWorld), viewDirection),
      fieldOfViewDeg,
      aspectRatio: this.camera.aspect,
    };
    return {
      ...positions,
      lighting,
      viewDirection,
      limitingMagnitude:
        Math.max(getLimitingMagnitude(fieldOfViewDeg), NAKED_EYE_MAGNITUDE) -
        lighting.magnitudeLoss,
      starView,
      satellites: ephemeris.listSatellitesNear(
        viewDirection,
        getViewRadiusRad(starView),
        clock.getTimeMs(),
      ),
      radiansPerPoint: skyCamera.getRadiansPerPoint(),
      groundTransparency: MathUtils.smoothstep(-elevationDeg / fieldOfViewDeg, -0.06, 0.04),
      projectDirection: (direction) => projectToScreen(direction, this.camera, this.viewport),
    };
  }

  private updateOverlays(skyFrame: SkyFrame): void {
    const { bounds, obstacles } = skyFrame.input.freeArea ?? createFullArea(this.viewport);
    const marker = getSelectionMarker(skyFrame, this.camera, bounds);
    const ringRects = marker?.kind === 'ring' ? [createSquare(marker, SELECTION_RING_RADIUS)] : [];
    const labels = this.listLabels(skyFrame);
    this.bindings.showMarker(marker);
    this.bindings.labelPool.showLabels(labels, bounds, [
      ...obstacles,
      ...ringRects,
      ...listAnchorRects(labels),
    ]);
  }
}

/** A still sky is drawn only on demand, which saves the battery. */
function hasVisibleMotion({ input, satellites, starView }: SkyFrame): boolean {
  const isDrifting =
    satellites.length > 0 || starView.fieldOfViewDeg < MAX_DRIFTING_FIELD_OF_VIEW_DEG;
  return (input.isLive && isDrifting) || (input.aurora !== null && input.aurora.chance !== 'none');
}
