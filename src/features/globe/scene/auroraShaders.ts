import { CUSP_END_MLT_HOURS, CUSP_START_MLT_HOURS } from '@/domain/aurora/cusp';
import { EARTH_RADIUS_KM } from '@/domain/geo/position';
import { OVAL_GLSL, OVAL_NOISE_GLSL } from '@/rendering/oval/ovalGlsl';

/** Each end of the cusp fades over this many hours on either side of its nominal MLT. */
export const CUSP_FADE_HOURS = 1.2;

const VERTEX_PRELUDE = /* glsl */ `
  ${OVAL_GLSL}
  ${OVAL_NOISE_GLSL}
  uniform float uBaseAltitudeKm;
  uniform vec2 uMltRangeHours;
  uniform float uGainOutsideCusp;
  uniform float uGainInsideCusp;
  attribute float aHemisphere;
  attribute float aStripFraction;

  float getMltHours() {
    return mix(uMltRangeHours.x, uMltRangeHours.y, position.x);
  }

  float getGain(float mltHours) {
    float insideHours = min(mltHours - float(${CUSP_START_MLT_HOURS}), float(${CUSP_END_MLT_HOURS}) - mltHours);
    // From close by the band fills the screen, and the ground must stay recognisable through it.
    float zoomGain = mix(0.4, 1.0, smoothstep(1.1, 1.8, length(cameraPosition)));
    return zoomGain * mix(uGainOutsideCusp, uGainInsideCusp, smoothstep(-1.0, 1.0, insideHours / float(${CUSP_FADE_HOURS})));
  }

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

  // Saturated where the light is faint, and whiter at its core.
  vec3 getEmissionColor(float coreFraction) {
    return 1.15 * mix(uAuroraColor * uAuroraColor, mix(uAuroraColor, vec3(1.0), 0.22), coreFraction);
  }

  // Premultiplied alpha. The light also hides part of the ground, or it would vanish over ice.
  void emitLight(vec3 color, float intensity, float occlusion) {
    gl_FragColor = vec4(applyNightVision(color), occlusion) * min(intensity, 1.0) * uAuroraOpacity;
  }
`;

/** The diffuse band between the boundaries, and a faint glow on either side. */
export const BAND_SHADERS = {
  vertexShader: /* glsl */ `
    ${VERTEX_PRELUDE}
    const float GLOW_WIDTH_DEG = 8.0;
    varying float vBandOffset;
    varying float vBrightness;

    void main() {
      float mltHours = getMltHours();
      // The boundaries are at -1 and 1, and the glow ends at -2 and 2.
      vBandOffset = 4.0 * position.y - 2.0;
      vec2 oval = sampleOval(mltHours, 0.5 + 0.5 * vBandOffset);
      float lat = oval.x + GLOW_WIDTH_DEG * (vBandOffset - clamp(vBandOffset, -1.0, 1.0));
      vBrightness = oval.y * getGain(mltHours);
      setPosition(getAuroraPosition(lat, mltHours, uBaseAltitudeKm));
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
      emitLight(getEmissionColor(0.1), 0.12 * band * sqrt(max(vBrightness, 0.0)) + 0.38 * glow * vBrightness + 0.14 * flux, 0.95);
    }
  `,
};

/** One of the arcs within the band. Its folds are decorative and stay inside the boundaries. */
const ARC_GLSL = /* glsl */ `
  struct Arc {
    float lat;
    float brightness;
    // Varies from 0 to 1 along the arc.
    float activity;
  };

  Arc sampleArc(float mltHours) {
    float drift = 0.03 * uAnimationSeconds;
    float seed = floor(64.0 * aStripFraction);
    float fold = 0.34 * (getOvalNoise(mltHours + drift + 1.5 * aStripFraction, 13.0, 1.0) - 0.5)
      + 0.18 * (getOvalNoise(mltHours - drift, 29.0, seed) - 0.5)
      + 0.07 * (getOvalNoise(mltHours + 2.0 * drift, 71.0, seed) - 0.5);
    float bandWeight = sin(radians(180.0 * aStripFraction));
    vec2 oval = sampleOval(mltHours, aStripFraction + fold * bandWeight);
    float activity = getOvalNoise(mltHours + drift * (8.0 * aStripFraction - 3.0), 11.0, seed + 1.0);
    float weight = mix(0.35, 1.0, bandWeight) * mix(0.3, 1.45, activity * activity);
    return Arc(oval.x, oval.y * getGain(mltHours) * weight, activity);
  }
`;

/** The horizontal glow at the base of each curtain, which is all that shows from overhead. */
export const ARC_SHADERS = {
  vertexShader: /* glsl */ `
    ${VERTEX_PRELUDE}
    ${ARC_GLSL}
    varying float vArcOffset;
    varying float vBrightness;

    void main() {
      float mltHours = getMltHours();
      Arc arc = sampleArc(mltHours);
      float bandWidthDeg = sampleOval(mltHours, 1.0).x - sampleOval(mltHours, 0.0).x;
      float halfWidthDeg = clamp(0.15 * bandWidthDeg, 1.1, 2.8);
      vArcOffset = 2.0 * position.y - 1.0;
      vec3 worldPosition = getAuroraPosition(arc.lat + halfWidthDeg * vArcOffset, mltHours, uBaseAltitudeKm);
      float overheadCosine = abs(dot(worldPosition, normalize(cameraPosition - worldPosition)));
      float shimmer = getOvalNoise(mltHours + 0.05 * uAnimationSeconds, 110.0, floor(64.0 * aStripFraction));
      vBrightness = arc.brightness * overheadCosine * overheadCosine * mix(0.75, 1.15, shimmer);
      setPosition(worldPosition);
    }
  `,
  fragmentShader: /* glsl */ `
    ${FRAGMENT_PRELUDE}
    varying float vArcOffset;
    varying float vBrightness;

    void main() {
      float glow = max(1.0 - abs(vArcOffset), 0.0);
      // A core narrower than a pixel is widened and dimmed, or it would flicker.
      float coreWidth = max(0.15, fwidth(vArcOffset));
      float core = exp2(-vArcOffset * vArcOffset / (coreWidth * coreWidth)) * 0.15 / coreWidth;
      emitLight(getEmissionColor(core), vBrightness * (0.75 * glow * glow + 0.8 * core), 0.45);
    }
  `,
};

/** Rayed curtains that stand on the arcs, at about twice their true height. */
export const CURTAIN_SHADERS = {
  vertexShader: /* glsl */ `
    ${VERTEX_PRELUDE}
    ${ARC_GLSL}
    const float MAX_HEIGHT_KM = 850.0;
    varying vec2 vCurtainPosition;
    varying float vBrightness;

    void main() {
      float mltHours = getMltHours();
      Arc arc = sampleArc(mltHours);
      float heightKm = position.y * MAX_HEIGHT_KM * mix(0.5, 1.0, arc.activity);
      vec3 worldPosition = getAuroraPosition(arc.lat, mltHours, uBaseAltitudeKm + heightKm);

      vec3 toCamera = cameraPosition - worldPosition;
      vec3 curtainNormal = normalize(getAuroraPosition(arc.lat - 1.0, mltHours, uBaseAltitudeKm + heightKm) - worldPosition);
      // Edge-on, a curtain would be an aliased line; near the camera, the near plane would cut it.
      float edgeFade = smoothstep(0.02, 0.22, abs(dot(curtainNormal, normalize(toCamera))));
      float nearFade = smoothstep(0.55, 0.8, length(toCamera) / (length(cameraPosition) - 1.0));
      vBrightness = arc.brightness * edgeFade * nearFade;
      vCurtainPosition = vec2(mltHours + 24.0 * aStripFraction, position.y);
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
      float contrast = 1.0 - smoothstep(0.4, 0.9, fwidth(vCurtainPosition.x) * rayCount / 24.0);
      return mix(0.5, getOvalNoise(vCurtainPosition.x + driftHours, rayCount, 2.0), contrast);
    }

    void main() {
      float height = clamp(vCurtainPosition.y, 0.0, 1.0);
      float rays = 0.6 * getRays(0.05 * uAnimationSeconds, 170.0) + 0.4 * getRays(-0.02 * uAnimationSeconds, 640.0);
      float lowerBorder = smoothstep(0.0, max(0.05, 1.5 * fwidth(height)), height);
      float falloff = pow(1.0 - height, mix(6.0, 0.9, rays));
      emitLight(getEmissionColor(falloff), 1.35 * vBrightness * lowerBorder * falloff * mix(0.6, 1.2, rays), 0.45);
    }
  `,
};
