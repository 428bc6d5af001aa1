import fc from 'fast-check';

function createArbitraryAngle(limitDeg) {
  return fc.oneof(
    fc.integer({ min: -limitDeg * 1000, max: limitDeg * 1000 }).map((value) => value / 1000),
    fc.constantFrom(-limitDeg, 0, limitDeg),
  );
}

/** Any position on Earth, with the poles and the antimeridian drawn often. */
export const arbitraryPosition = fc.record({
  lat: createArbitraryAngle(90),
  lon: createArbitraryAngle(180),
});
