import { toRadians } from '@/domain/geo/angles';
import { getAngleBetween, type Vector } from '@/domain/geo/vector';

const SETTLE_DURATION_MS = 250;
/** Allows for the tremor of a hand that holds the phone. */
const TOLERANCE_POINTS = 6;

/** Calls `onSettle` once each time the view comes to rest in a new direction. */
export class AimDetector {
  private anchorDirection: Vector = [0, 0, -1];
  private remainingMs = 0;

  constructor(private readonly onSettle: () => void) {}

  /** Returns true until the view has settled, during which it needs further frames. */
  advanceFrame(direction: Vector, radiansPerPoint: number, deltaMs: number): boolean {
    const offsetRad = toRadians(getAngleBetween(direction, this.anchorDirection));
    if (offsetRad > TOLERANCE_POINTS * radiansPerPoint) {
      this.anchorDirection = direction;
      this.remainingMs = SETTLE_DURATION_MS;
    } else if (this.remainingMs > 0) {
      this.remainingMs -= deltaMs;
      if (this.remainingMs <= 0) this.onSettle();
    }
    return this.remainingMs > 0;
  }
}
