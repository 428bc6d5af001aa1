/** Declares `getNoise`: smooth value noise from 0 to 1, with features about one unit wide. */
export const NOISE_GLSL = /* glsl */ `
  // Avoids sin(), whose precision for large arguments differs between mobile GPUs.
  float hashCell(vec3 cell) {
    vec3 value = fract(cell * 0.1031);
    value += dot(value, value.zyx + 31.32);
    return fract((value.x + value.y) * value.z);
  }

  float getPlaneNoise(vec2 point, float plane) {
    vec3 cell = vec3(floor(point), plane);
    vec2 weight = smoothstep(0.0, 1.0, fract(point));
    vec2 offset = vec2(1.0, 0.0);
    return mix(
      mix(hashCell(cell), hashCell(cell + offset.xyy), weight.x),
      mix(hashCell(cell + offset.yxy), hashCell(cell + offset.xxy), weight.x),
      weight.y
    );
  }

  float getNoise(vec2 point) {
    return getPlaneNoise(point, 7.0);
  }

  float getNoise(vec3 point) {
    float plane = floor(point.z);
    float weight = smoothstep(0.0, 1.0, fract(point.z));
    return mix(getPlaneNoise(point.xy, plane), getPlaneNoise(point.xy, plane + 1.0), weight);
  }
`;
