import { CUSP_ALTITUDE_KM, CUSP_END_MLT_HOURS, CUSP_START_MLT_HOURS } from '@/domain/aurora/cusp';
import { AURORA_ALTITUDE_KM } from '@/domain/aurora/oval';
import { EARTH_RADIUS_KM } from '@/domain/geo/position';
import { OVAL_GLSL, OVAL_NOISE_GLSL } from '@/rendering/oval/ovalGlsl';

const VERTEX_PRELUDE = /* glsl */ `
  ${OVAL_GLSL}
  ${OVAL_NOISE_GLSL}
  attribute float aHemisphere;
  attribute float aStripFraction;

  vec3 getAuroraPosition(float absoluteLat, float mltHours, float altitudeKm) {
    return getOvalDirection(aHemisphere * absoluteLat, mltHours) * (1.0 + altitudeKm / ${EARTH_RADIUS_KM});
  }

  void setPosition(vec3 worldPosition) {
    gl_Position = projectionMatrix * viewMatrix * vec4(worldPosition, 1.0);
  }
`;

const FRAGMENT_PRELUDE = /* glsl */ `
  uniform vec3 uAuroraColor;
  uniform float uAuroraOpacity;

  // Premultiplied alpha. The light also hides part of the ground, or it would vanish over ice.
  void emitLight(vec3 color, float intensity, float occlusion) {
    gl_FragColor = vec4(applyNightVision(color), occlusion) * min(intensity, 1.0) * uAuroraOpacity;
  }
`;

/** The diffuse band between the boundaries, and a faint glow on either side. */
export const BAND_SHADERS = {
  vertexShader: /* glsl */ `
    ${VERTEX_PRELUDE}
    const float GLOW_WIDTH_DEG = 5.0;
    varying float vBandOffset;
    varying float vBrightness;

    void main() {
      float mltHours = 24.0 * position.x;
      // The boundaries are at -1 and 1, and the glow ends at -2 and 2.
      vBandOffset = 4.0 * position.y - 2.0;
      vec2 oval = sampleOval(mltHours, 0.5 + 0.5 * vBandOffset);
      float lat = oval.x + GLOW_WIDTH_DEG * (vBandOffset - clamp(vBandOffset, -1.0, 1.0));
      vBrightness = oval.y;
      setPosition(getAuroraPosition(lat, mltHours, float(${AURORA_ALTITUDE_KM})));
    }
  `,
  fragmentShader: /* glsl */ `
    ${FRAGMENT_PRELUDE}
    varying float vBandOffset;
    varying float vBrightness;

    void main() {
      float offset = abs(vBandOffset);
      float band = 1.0 - smoothstep(0.75, 1.08, offset);
      float glow = 1.0 - smoothstep(0.0, 2.0, offset);
      float flux = vBrightness * exp2(-4.0 * offset * offset);
      emitLight(uAuroraColor, 0.08 * band + 0.26 * glow * vBrightness + 0.2 * flux, 0.9);
    }
  `,
};

/** Rayed curtains that stand on folding arcs within the band. The folds are decorative. */
export const CURTAIN_SHADERS = {
  vertexShader: /* glsl */ `
    ${VERTEX_PRELUDE}
    const float MAX_HEIGHT_KM = 480.0;
    // Field lines lean towards the equator, which also keeps a curtain visible from above.
    const float LEAN_DEG_PER_KM = 0.002;
    varying vec2 vCurtainPosition;
    varying float vBrightness;

    void main() {
      float mltHours = 24.0 * position.x;
      float drift = 0.03 * uAnimationSeconds;
      float seed = floor(64.0 * aStripFraction);
      float fold = 0.3 * (getOvalNoise(mltHours + drift + 1.5 * aStripFraction, 13.0, 1.0) - 0.5)
        + 0.16 * (getOvalNoise(mltHours - drift, 29.0, seed) - 0.5)
        + 0.05 * (getOvalNoise(mltHours + 2.0 * drift, 71.0, seed) - 0.5);
      float bandWeight = sin(radians(180.0 * aStripFraction));
      vec2 oval = sampleOval(mltHours, aStripFraction + fold * bandWeight);

      float activity = getOvalNoise(mltHours + drift * (8.0 * aStripFraction - 4.0), 11.0, seed + 1.0);
      float heightKm = position.y * MAX_HEIGHT_KM * mix(0.55, 1.0, activity);
      vec3 worldPosition = getAuroraPosition(
        oval.x - LEAN_DEG_PER_KM * heightKm, mltHours, float(${AURORA_ALTITUDE_KM}) + heightKm
      );

      // Fades out before the near plane cuts it.
      float nearFade = smoothstep(0.5, 0.7, distance(worldPosition, cameraPosition) / (length(cameraPosition) - 1.0));
      vBrightness = oval.y * mix(0.3, 1.0, bandWeight) * mix(0.15, 1.0, activity * activity) * nearFade;
      vCurtainPosition = vec2(mltHours + seed, position.y);
      setPosition(worldPosition);
    }
  `,
  fragmentShader: /* glsl */ `
    ${FRAGMENT_PRELUDE}
    ${OVAL_NOISE_GLSL}
    varying vec2 vCurtainPosition;
    varying float vBrightness;

    // Rays narrower than a pixel would flicker, so they fade to their mean.
    float getRays(float driftHours, float rayCount) {
      float contrast = 1.0 - smoothstep(0.3, 0.8, fwidth(vCurtainPosition.x) * rayCount / 24.0);
      return mix(0.5, getOvalNoise(vCurtainPosition.x + driftHours, rayCount, 2.0), contrast);
    }

    void main() {
      float height = clamp(vCurtainPosition.y, 0.0, 1.0);
      float rays = 0.6 * getRays(0.05 * uAnimationSeconds, 230.0) + 0.4 * getRays(-0.02 * uAnimationSeconds, 900.0);
      float lowerBorder = smoothstep(0.0, max(0.07, 1.5 * fwidth(height)), height);
      float falloff = pow(1.0 - height, mix(4.5, 1.0, rays));
      vec3 color = mix(uAuroraColor * uAuroraColor, mix(uAuroraColor, vec3(1.0), 0.2), falloff);
      emitLight(color, 1.25 * vBrightness * lowerBorder * falloff * mix(0.6, 1.2, rays), 0.45);
    }
  `,
};

/** Stacked patches around magnetic noon, which read as a volume from any side. */
export const CUSP_SHADERS = {
  vertexShader: /* glsl */ `
    ${VERTEX_PRELUDE}
    const float THICKNESS_KM = 200.0;
    const float GLOW_WIDTH_DEG = 2.0;
    const float GLOW_WIDTH_HOURS = 0.6;
    varying vec2 vPatchOffset;

    void main() {
      vPatchOffset = 2.0 * position.xy - 1.0;
      float mltHours = mix(float(${CUSP_START_MLT_HOURS}), float(${CUSP_END_MLT_HOURS}), position.x)
        + GLOW_WIDTH_HOURS * vPatchOffset.x;
      float lat = sampleOval(mltHours, position.y).x + GLOW_WIDTH_DEG * vPatchOffset.y;
      float altitudeKm = float(${CUSP_ALTITUDE_KM}) + THICKNESS_KM * (aStripFraction - 0.5);
      setPosition(getAuroraPosition(lat, mltHours, altitudeKm));
    }
  `,
  fragmentShader: /* glsl */ `
    ${FRAGMENT_PRELUDE}
    varying vec2 vPatchOffset;

    void main() {
      vec2 falloff = 1.0 - smoothstep(vec2(0.25, 0.0), vec2(1.0), abs(vPatchOffset));
      emitLight(uAuroraColor, 0.36 * falloff.x * falloff.y, 0.92);
    }
  `,
};
