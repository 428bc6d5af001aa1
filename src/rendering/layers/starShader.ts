import { PROJECT_DIRECTION_GLSL } from './celestialSphere';

export const STAR_COLOR_GLSL = /* glsl */ `
  vec3 getStarColor(float colorIndex) {
    vec3 color = mix(vec3(0.5, 0.66, 1.0), vec3(0.92, 0.94, 1.0), smoothstep(-0.3, 0.45, colorIndex));
    color = mix(color, vec3(1.0, 0.86, 0.62), smoothstep(0.4, 1.1, colorIndex));
    return mix(color, vec3(1.0, 0.58, 0.32), smoothstep(1.0, 1.9, colorIndex));
  }
`;

/** Declares `drawStar`, which a vertex shader calls once, and the uniform `uLimitingMagnitude`. */
export const DRAW_STAR_GLSL = /* glsl */ `
  ${PROJECT_DIRECTION_GLSL}
  ${STAR_COLOR_GLSL}
  uniform float uLimitingMagnitude;
  varying vec3 vColor;
  varying float vCoreIntensity;
  varying float vHaloIntensity;
  varying float vRadiusInSigmas;

  // A Gaussian core and a halo, which grow with the star's magnitudes above the limit.
  void drawStar(vec3 direction, float magnitude, float colorIndex) {
    float excess = clamp(uLimitingMagnitude - magnitude, 0.0, 10.5);
    float sigmaPixels = max((0.44 + 0.034 * pow(excess, 1.8)) * uPixelRatio, 0.6);
    float haloFraction = smoothstep(2.5, 7.0, excess);
    vColor = getStarColor(colorIndex);
    vCoreIntensity = smoothstep(0.0, 0.7, excess) * (0.28 + 0.3 * excess);
    vHaloIntensity = 0.5 * haloFraction;
    vRadiusInSigmas = mix(3.0, 10.0, haloFraction);
    gl_PointSize = 2.0 * vRadiusInSigmas * sigmaPixels;
    gl_Position = excess > 0.0 ? projectDirection(direction) : vec4(0.0, 0.0, 2.0, 1.0);
  }
`;

export const STAR_FRAGMENT_SHADER = /* glsl */ `
  varying vec3 vColor;
  varying float vCoreIntensity;
  varying float vHaloIntensity;
  varying float vRadiusInSigmas;

  void main() {
    float radius = 2.0 * length(gl_PointCoord - 0.5);
    float sigmas = radius * vRadiusInSigmas;
    float core = vCoreIntensity * exp(-0.5 * sigmas * sigmas);
    float halo = vHaloIntensity * exp(-0.42 * sigmas) * (1.0 - smoothstep(0.5, 1.0, radius));
    gl_FragColor = vec4(applyNightVision(min(vColor * (core + halo), 1.0)), 1.0);
  }
`;
