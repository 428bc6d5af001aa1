import { createAttitude } from '@dev/createAttitude';

/** Emits only when a test calls `emitReading`, which belongs inside `act`. */
export class FakeMotionSensor {
  listeners = new Set();

  constructor({ isPresent = true } = {}) {
    this.isAvailable = async () => isPresent;
  }

  subscribe = (listener) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emitReading(magneticHeadingDeg, pitchDeg = 0) {
    this.listeners.forEach((listener) => listener(createAttitude(magneticHeadingDeg, pitchDeg)));
  }
}
