// Fragment shaders smooth their own edges, because the canvas has no multisampling.

/** For a ribbon that is wider than its line. `side` runs from -1 to 1 across the ribbon. */
export const LINE_COVERAGE_GLSL = /* glsl */ `
  float getLineCoverage(float side, float widthPoints) {
    float distancePixels = abs(side) / max(length(vec2(dFdx(side), dFdy(side))), 1e-6);
    return clamp(0.5 * max(widthPoints * uPixelRatio, 1.0) - distancePixels + 0.5, 0.0, 1.0);
  }
`;

/** For a sphere. `inset` keeps the smoothed limb within the polygonal outline of the mesh. */
export const LIMB_COVERAGE_GLSL = /* glsl */ `
  float getLimbCoverage(float viewCosine, float inset) {
    // The square of the view cosine falls linearly towards the limb.
    float limbDistance = viewCosine * viewCosine - inset;
    return clamp(limbDistance / max(fwidth(limbDistance), 1e-6), 0.0, 1.0);
  }
`;
