import { Vector2 } from 'three';

import { SECOND_MS } from '@/domain/time/duration';

import type { Frame } from '../types';

/** In points per second. */
const MIN_SPEED = 6;

/** Continues a drag after the finger lifts, at an exponentially decaying speed. */
export class Inertia {
  private readonly velocity = new Vector2();

  constructor(
    private readonly timeConstantMs: number,
    private readonly panView: (deltaX: number, deltaY: number) => void,
  ) {}

  /** In points per second. */
  setVelocity(velocityX: number, velocityY: number): void {
    this.velocity.set(velocityX, velocityY);
  }

  /** Returns true when it moved the view. */
  advanceFrame({ deltaMs, isMotionReduced }: Frame): boolean {
    if (isMotionReduced || this.velocity.length() < MIN_SPEED) return false;
    const { x, y } = this.velocity.multiplyScalar(Math.exp(-deltaMs / this.timeConstantMs));
    this.panView((x * deltaMs) / SECOND_MS, (y * deltaMs) / SECOND_MS);
    return true;
  }
}
