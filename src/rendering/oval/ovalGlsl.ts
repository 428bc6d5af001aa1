import { CGM_MESH } from './MagneticFrame';
import { CONTOUR_COUNT } from './OvalProfile';

/** For a vertex shader whose material has the uniforms of a `MagneticFrame` and an `OvalProfile`. */
export const OVAL_GLSL = /* glsl */ `
  uniform highp sampler2D uCgmMesh;
  uniform highp sampler2D uOvalProfile;
  uniform float uSunMagneticLon;

  // Bilinear, because not every phone can filter a float texture. One turn spans all columns.
  vec4 sampleGrid(highp sampler2D grid, float turns, float row) {
    ivec2 size = textureSize(grid, 0);
    float column = fract(turns) * float(size.x);
    int west = int(column) % size.x;
    int east = (west + 1) % size.x;
    int lower = int(row);
    int upper = min(lower + 1, size.y - 1);
    return mix(
      mix(texelFetch(grid, ivec2(west, lower), 0), texelFetch(grid, ivec2(east, lower), 0), fract(column)),
      mix(texelFetch(grid, ivec2(west, upper), 0), texelFetch(grid, ivec2(east, upper), 0), fract(column)),
      fract(row)
    );
  }

  // Returns the absolute CGM latitude in x and the meridian's peak brightness, 0 to 1, in y.
  // bandFraction is 0 at the equatorward boundary, 0.5 at the peak and 1 at the poleward boundary;
  // at 0.25 and 0.75 the flux is half of the peak's.
  vec2 sampleOval(float mltHours, float bandFraction) {
    float row = clamp(bandFraction, 0.0, 1.0) * float(${CONTOUR_COUNT - 1});
    return sampleGrid(uOvalProfile, mltHours / 24.0, row).xy;
  }

  // The Earth-fixed unit vector of the ground below a point. cgmLat is negative in the south.
  vec3 getOvalDirection(float cgmLat, float mltHours) {
    float rowCount = float(${CGM_MESH.rowCount});
    float row = (abs(cgmLat) - float(${CGM_MESH.minLat})) / float(${CGM_MESH.latStep});
    row = clamp(row, 0.0, rowCount - 1.0) + (cgmLat < 0.0 ? rowCount : 0.0);
    float turns = uSunMagneticLon / 360.0 + (mltHours - 12.0) / 24.0;
    return normalize(sampleGrid(uCgmMesh, turns, row).xyz);
  }
`;

/** For either shader stage. */
export const OVAL_NOISE_GLSL = /* glsl */ `
  float hashCell(float cell, float seed) {
    float value = fract((cell + 37.0 * seed + 11.0) * 0.1031);
    value *= value + 33.33;
    return fract(2.0 * value * value);
  }

  // Value noise from 0 to 1 with cellCount cells, a whole number, around the oval and no seam.
  float getOvalNoise(float mltHours, float cellCount, float seed) {
    float offset = fract(mltHours / 24.0) * cellCount;
    float cell = floor(offset);
    float nextCell = cell + 1.5 > cellCount ? 0.0 : cell + 1.0;
    return mix(hashCell(cell, seed), hashCell(nextCell, seed), smoothstep(0.0, 1.0, fract(offset)));
  }
`;
