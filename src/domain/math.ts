export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Linear interpolation: `start` at `fraction` 0 and `end` at `fraction` 1. */
export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** The remainder of `value / modulus` in the range [0, modulus), also for a negative `value`. */
export function modulo(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

/** Throws a RangeError that names the first of `parameters` that is NaN or infinite. */
export function assertFiniteNumbers(parameters: Record<string, number>): void {
  for (const [name, value] of Object.entries(parameters)) {
    if (!Number.isFinite(value)) throw new RangeError(`${name} must be finite, but is ${value}`);
  }
}
