import { PROJECT_DIRECTION_GLSL } from '@/rendering/layers/celestialSphere';
import { NOISE_GLSL } from '@/rendering/layers/noiseShader';

const SKY_COLOR_GLSL = /* glsl */ `
  ${NOISE_GLSL}
  uniform vec3 uZenithColor;
  uniform vec3 uHorizonColor;
  uniform vec3 uGlowColor;
  uniform vec3 uSunDirection;
  uniform float uGroundTransparency;
  varying vec3 vDirection;

  // Below the horizon this is the color of the mirrored direction.
  vec3 getSkyColor(vec3 direction) {
    float height = abs(direction.z);
    float sunDistance = 1.0 - dot(vec3(direction.xy, height), uSunDirection);
    vec3 color = mix(uZenithColor, uHorizonColor, exp(-4.2 * height));
    // Green and blue reach higher than red, so the glow turns from orange through yellow to blue.
    vec3 glow = uGlowColor * exp(-2.2 * sunDistance - height * vec3(8.0, 5.0, 2.5));
    float aureole = smoothstep(-0.05, 0.1, uSunDirection.z) * uHorizonColor.b * exp(-22.0 * sunDistance);
    return 1.0 - (1.0 - color * (1.0 - 0.45 * glow.r)) * (1.0 - glow) * (1.0 - 0.3 * aureole);
  }
`;

/** Writes premultiplied alpha: the color is added, and alpha dims what lies behind. */
export const SKY_FRAGMENT_SHADER = /* glsl */ `
  ${SKY_COLOR_GLSL}

  void main() {
    vec3 direction = normalize(vDirection);
    vec3 color = getSkyColor(direction);
    float opacity = 0.45 * exp(-12.0 * abs(direction.z)) + 0.45 * uZenithColor.b;
    if (direction.z < 0.0) {
      color *= 0.2 + 0.16 * exp(9.0 * direction.z);
      color += vec3(0.004, 0.012, 0.028);
      opacity = 1.0 - 0.8 * uGroundTransparency;
    }
    // Dithering hides the steps of a dark 8-bit gradient.
    float dither = (hashCell(vec3(gl_FragCoord.xy, 1.0)) - 0.5) / 255.0;
    gl_FragColor = vec4(applyNightVision(color * (1.0 - 0.6 * uNightVision)) + dither, opacity);
  }
`;

export const HILLS_VERTEX_SHADER = /* glsl */ `
  ${PROJECT_DIRECTION_GLSL}
  varying vec3 vDirection;

  void main() {
    vDirection = position;
    gl_Position = projectDirection(position);
  }
`;

export const HILLS_FRAGMENT_SHADER = /* glsl */ `
  ${SKY_COLOR_GLSL}

  // The coverage of a ridge of at most maxHeightDeg, and of its reflection.
  float getRidgeCoverage(vec3 direction, float frequency, float maxHeightDeg) {
    vec2 point = normalize(direction.xy) * frequency + 40.0;
    float peaks = 1.0 - abs(2.0 * getNoise(point * 2.3) - 1.0);
    float profile = getNoise(point) * (0.5 + 0.36 * peaks) + 0.1 * getNoise(point * 7.0) + 0.04 * getNoise(point * 19.0);
    float depth = radians(maxHeightDeg) * profile - abs(direction.z);
    float edgeWidth = fwidth(direction.z) + 0.25 * max(-direction.z, 0.0);
    return clamp(depth / edgeWidth + 0.5, 0.0, 1.0);
  }

  void main() {
    vec3 direction = normalize(vDirection);
    float farCoverage = getRidgeCoverage(direction, 7.0, 2.0);
    float nearCoverage = getRidgeCoverage(direction, 4.3, 1.1);
    vec3 hazeColor = mix(uZenithColor, getSkyColor(direction), 0.5);
    vec3 color = hazeColor * mix(direction.z > 0.0 ? 0.42 : 0.22, 0.12, nearCoverage);
    float shoreline = 1.0 - min(abs(direction.z) / (uPixelRatio * fwidth(direction.z)), 1.0);
    color += shoreline * (0.12 * hazeColor + vec3(0.04, 0.06, 0.09));
    float opacity = max(farCoverage, nearCoverage) * (1.0 - 0.5 * uGroundTransparency);
    gl_FragColor = vec4(applyNightVision(color), 1.0) * opacity;
  }
`;
