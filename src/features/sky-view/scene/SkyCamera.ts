import { Euler, Quaternion, Vector3 } from 'three';

import { normalizeLongitude, toDegrees, toRadians } from '@/domain/geo/angles';
import type { HorizontalPosition } from '@/domain/geo/position';
import { clamp } from '@/domain/math';
import { MIN_FIELD_OF_VIEW_DEG } from '@/domain/stars/tileSelection';
import { SECOND_MS } from '@/domain/time/duration';
import { Inertia } from '@/rendering/camera/Inertia';
import type { Frame } from '@/rendering/types';

import type { CameraMode } from '../model/interaction';
import { convertFromWorldDirection } from '../model/localFrame';

const DEFAULT_FIELD_OF_VIEW_DEG = 92;
const MAX_FIELD_OF_VIEW_DEG = 115;
const DEFAULT_ELEVATION_DEG = 20;
const EASING_TIME_CONSTANT_MS = 160;
const INERTIA_TIME_CONSTANT_MS = 280;
/** Limits how fast a sideways drag spins the view near the zenith. */
const MIN_ELEVATION_COSINE = 0.35;

/** The camera's state, which outlives GL contexts and changes without a React render. */
export class SkyCamera implements HorizontalPosition {
  /** From the top edge of the screen to the bottom edge. */
  fieldOfViewDeg = DEFAULT_FIELD_OF_VIEW_DEG;
  elevationDeg = DEFAULT_ELEVATION_DEG;
  private mode: CameraMode = 'manual';
  private attitude: Quaternion | null = null;
  private viewportHeight = 1;
  private targetFieldOfViewDeg = DEFAULT_FIELD_OF_VIEW_DEG;
  /** Rises from 0 to 1 after tracking starts, so that a moving target ends up exactly centred. */
  private trackingProgress = 0;
  private readonly inertia = new Inertia(INERTIA_TIME_CONSTANT_MS, (x, y) => this.panView(x, y));

  constructor(
    public azimuthDeg: number,
    private readonly requestFrame: () => void,
  ) {}

  getMode(): CameraMode {
    return this.mode;
  }

  setMode(mode: CameraMode): void {
    this.mode = mode;
    this.attitude = null;
    this.restartTracking();
    this.stopMotion();
    this.requestFrame();
  }

  /** Eases towards the next tracking target instead of jumping to it. */
  restartTracking(): void {
    this.trackingProgress = 0;
  }

  /** Ignored outside the "motion" mode. */
  setAttitude(attitude: Quaternion): void {
    if (this.mode !== 'motion') return;
    this.attitude = attitude.clone();
    const direction = new Vector3(0, 0, -1).applyQuaternion(attitude);
    Object.assign(this, convertFromWorldDirection(direction.toArray()));
    this.requestFrame();
  }

  /** Moves the sky with the finger, by a distance in points. Ignored outside the "manual" mode. */
  panView(x: number, y: number): void {
    if (this.mode !== 'manual') return;
    const degreesPerPoint = toDegrees(this.getRadiansPerPoint());
    const cosine = Math.max(Math.cos(toRadians(this.elevationDeg)), MIN_ELEVATION_COSINE);
    this.azimuthDeg -= (x * degreesPerPoint) / cosine;
    this.elevationDeg = clamp(this.elevationDeg + y * degreesPerPoint, -90, 90);
    this.requestFrame();
  }

  /** The velocity is in points per second. */
  startInertia(velocityX: number, velocityY: number): void {
    this.inertia.setVelocity(velocityX, velocityY);
    this.requestFrame();
  }

  stopMotion(): void {
    this.inertia.setVelocity(0, 0);
  }

  zoomView(factor: number): void {
    this.animateZoom(this.fieldOfViewDeg / factor);
    this.fieldOfViewDeg = this.targetFieldOfViewDeg;
  }

  animateZoom(fieldOfViewDeg: number): void {
    this.targetFieldOfViewDeg = clamp(fieldOfViewDeg, MIN_FIELD_OF_VIEW_DEG, MAX_FIELD_OF_VIEW_DEG);
    this.requestFrame();
  }

  /** At the centre of the screen. */
  getRadiansPerPoint(): number {
    return (2 * Math.tan(toRadians(this.fieldOfViewDeg / 2))) / this.viewportHeight;
  }

  getOrientation(): Quaternion {
    const angles = new Euler(
      toRadians(90 + this.elevationDeg),
      0,
      -toRadians(this.azimuthDeg),
      'ZXY',
    );
    return this.attitude ?? new Quaternion().setFromEuler(angles);
  }

  /** Returns true while an animation is in progress. */
  advanceFrame(frame: Frame, target: HorizontalPosition | null): boolean {
    this.viewportHeight = frame.viewport.height;
    const isZooming = this.advanceZoom(frame);
    const isTurning =
      this.mode === 'tracking' && target
        ? this.advanceTracking(frame, target)
        : this.inertia.advanceFrame(frame);
    return isZooming || isTurning;
  }

  private advanceZoom({ deltaMs, isMotionReduced }: Frame): boolean {
    const ratio = this.fieldOfViewDeg / this.targetFieldOfViewDeg;
    const isZooming = !isMotionReduced && Math.abs(ratio - 1) > 0.002;
    const remainingFraction = isZooming ? Math.exp(-deltaMs / EASING_TIME_CONSTANT_MS) : 0;
    this.fieldOfViewDeg = this.targetFieldOfViewDeg * ratio ** remainingFraction;
    return isZooming;
  }

  private advanceTracking(
    { deltaMs, isMotionReduced }: Frame,
    target: HorizontalPosition,
  ): boolean {
    const previousProgress = this.trackingProgress;
    this.trackingProgress = isMotionReduced
      ? 1
      : Math.min(previousProgress + deltaMs / SECOND_MS, 1);
    const isTurning = this.trackingProgress < 1;
    // A cubic ease-out, expressed as the share of the current offset that remains after this frame.
    const remainingFraction = isTurning
      ? ((1 - this.trackingProgress) / (1 - previousProgress)) ** 3
      : 0;
    this.azimuthDeg =
      target.azimuthDeg +
      normalizeLongitude(this.azimuthDeg - target.azimuthDeg) * remainingFraction;
    this.elevationDeg =
      target.elevationDeg + (this.elevationDeg - target.elevationDeg) * remainingFraction;
    return isTurning;
  }
}
