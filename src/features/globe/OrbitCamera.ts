import { MathUtils, Matrix4, PerspectiveCamera, Quaternion, Vector3 } from 'three';

import { toDegrees } from '@/domain/geo/angles';
import { getLocalAxes } from '@/domain/geo/greatCircle';
import type { GeoPosition } from '@/domain/geo/position';
import { clamp } from '@/domain/math';
import { Inertia } from '@/rendering/camera/Inertia';
import { createFullArea, type FreeArea, type ScreenSize } from '@/rendering/labels/screenSpace';
import type { Frame } from '@/rendering/types';

import {
  computeFraming,
  DEFAULT_DISTANCE,
  type Framing,
  getFocalLengthFactor,
  MAX_DISTANCE,
  MIN_DISTANCE,
} from './framing';

/** In Earth radii. */
const SCENE_RADIUS = 2000;

/** Depth precision depends almost only on the near plane, so it follows the altitude. */
const NEAR_PLANE_ALTITUDE_FRACTION = 0.5;
/** Above 1, so that three pinches span the range from the default distance to the maximum. */
const ZOOM_EXPONENT = 1.5;
const FLIGHT_DURATION_MS = 700;
const INERTIA_DECAY_MS = 400;
const FRAMING_DECAY_MS = 90;
const VIEW_AXIS = new Vector3(0, 0, 1);

interface Flight {
  startOrientation: Quaternion;
  endOrientation: Quaternion;
  startDistance: number;
  elapsedMs: number;
}

/** Looks at the Earth's centre. Its orientation is a quaternion, so the poles are not special. */
export class OrbitCamera extends PerspectiveCamera {
  distance = DEFAULT_DISTANCE;
  /** Null until it is measured. */
  freeArea: FreeArea | null = null;

  private framing: Framing | null = null;
  private readonly inertia = new Inertia(INERTIA_DECAY_MS, (x, y) => this.panView(x, y));
  private flight: Flight | null = null;
  private readonly distanceListeners = new Set<() => void>();

  constructor(private readonly requestFrame: () => void) {
    super();
  }

  /** Returns the function that unsubscribes. */
  readonly subscribeToDistance = (listener: () => void): (() => void) => {
    this.distanceListeners.add(listener);
    return () => this.distanceListeners.delete(listener);
  };

  setFreeArea(freeArea: FreeArea): void {
    this.freeArea = freeArea;
    this.requestFrame();
  }

  /** Moves over `position` with north up, at the default distance; at once before the first frame. */
  flyToPosition(position: GeoPosition): void {
    const { east, north, up } = getLocalAxes(position);
    const [x, y, z] = [east, north, up].map((axis) => new Vector3(...axis));
    this.stopMotion();
    this.flight = {
      startOrientation: this.quaternion.clone(),
      endOrientation: new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(x, y, z)),
      startDistance: this.distance,
      elapsedMs: 0,
    };
    if (!this.framing) this.advanceFlight(FLIGHT_DURATION_MS);
    this.requestFrame();
  }

  stopMotion(): void {
    this.inertia.setVelocity(0, 0);
    this.flight = null;
  }

  /** Moves the ground below the camera by this many points. */
  panView(deltaX: number, deltaY: number): void {
    if (!this.framing) return;
    // Far out the Earth is a few points wide, and following the finger would spin the sky.
    const apparentAltitude = Math.min(
      (this.distance - 1) / getFocalLengthFactor(this.distance),
      1.5 * DEFAULT_DISTANCE,
    );
    const angleRad = (Math.hypot(deltaX, deltaY) * apparentAltitude) / this.framing.focalLength;
    this.rotateOnAxis(new Vector3(-deltaY, -deltaX, 0).normalize(), angleRad);
    this.requestFrame();
  }

  /** Continues a drag. Velocities are in points per second. */
  startInertia(velocityX: number, velocityY: number): void {
    this.inertia.setVelocity(velocityX, velocityY);
    this.requestFrame();
  }

  /** Turns the picture clockwise. */
  rollView(angleRad: number): void {
    this.rotateOnAxis(VIEW_AXIS, angleRad);
    this.requestFrame();
  }

  /** A `scale` above 1 moves closer. */
  zoomView(scale: number): void {
    const altitude = (this.distance - 1) / scale ** ZOOM_EXPONENT;
    this.setDistance(clamp(1 + altitude, MIN_DISTANCE, MAX_DISTANCE));
    this.requestFrame();
  }

  /** Updates the matrices for a frame. Returns true while the camera keeps moving by itself. */
  advanceFrame(frame: Frame): boolean {
    const transitionMs = frame.isMotionReduced ? Infinity : frame.deltaMs;
    const isReframing = this.advanceFraming(frame.viewport, transitionMs);
    const isFlying = this.advanceFlight(transitionMs);
    const hasInertia = this.inertia.advanceFrame(frame);

    this.position.set(0, 0, this.distance).applyQuaternion(this.quaternion.normalize());
    this.near = NEAR_PLANE_ALTITUDE_FRACTION * (this.distance - 1);
    this.far = this.distance + SCENE_RADIUS;
    this.updateProjectionMatrix();
    this.updateMatrixWorld();
    return isReframing || isFlying || hasInertia;
  }

  private setDistance(distance: number): void {
    this.distance = distance;
    this.distanceListeners.forEach((listener) => listener());
  }

  private advanceFraming({ width, height }: ScreenSize, deltaMs: number): boolean {
    const target = computeFraming((this.freeArea ?? createFullArea({ width, height })).bounds);
    const previous = this.framing ?? target;
    const decay = Math.exp(-deltaMs / FRAMING_DECAY_MS);
    const centerError = (previous.centerY - target.centerY) * decay;
    const focalError = (previous.focalLength - target.focalLength) * decay;
    const centerY = target.centerY + centerError;
    const focalLength = target.focalLength + focalError;

    this.framing = { centerY, focalLength };
    this.fov =
      2 * toDegrees(Math.atan(height / 2 / (focalLength * getFocalLengthFactor(this.distance))));
    this.setViewOffset(width, height, 0, height / 2 - centerY, width, height);
    return Math.hypot(centerError, focalError) > 0.1;
  }

  private advanceFlight(deltaMs: number): boolean {
    if (!this.flight) return false;
    this.flight.elapsedMs += deltaMs;
    const { startOrientation, endOrientation, startDistance, elapsedMs } = this.flight;
    const fraction = MathUtils.smootherstep(elapsedMs, 0, FLIGHT_DURATION_MS);
    this.quaternion.slerpQuaternions(startOrientation, endOrientation, fraction);
    this.setDistance(DEFAULT_DISTANCE * (startDistance / DEFAULT_DISTANCE) ** (1 - fraction));
    if (fraction === 1) this.flight = null;
    return fraction < 1;
  }
}
