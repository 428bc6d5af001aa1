import { CUSP_ALTITUDE_KM, CUSP_END_MLT_HOURS, CUSP_START_MLT_HOURS } from '@/domain/aurora/cusp';
import { AURORA_ALTITUDE_KM } from '@/domain/aurora/oval';
import { EARTH_RADIUS_KM } from '@/domain/geo/position';
import { PROJECT_DIRECTION_GLSL } from '@/rendering/layers/celestialSphere';
import { OVAL_GLSL, OVAL_NOISE_GLSL } from '@/rendering/oval/ovalGlsl';

const VERTEX_PRELUDE = /* glsl */ `
  ${PROJECT_DIRECTION_GLSL}
  ${OVAL_GLSL}
  uniform mat3 uEarthFixedToWorld;
  uniform float uObserverHemisphere;
  uniform float uObserverMltHours;
  uniform float uReflectance;
  uniform float uOpacity;
  varying vec3 vPositionKm;
  varying float vBrightness;

  // Maps 0 to 1 once around the oval, with most vertices near the observer's meridian.
  float getStripMltHours(float fraction) {
    float offset = 2.0 * fraction - 1.0;
    return uObserverMltHours + 12.0 * offset * mix(0.12, 1.0, offset * offset * offset * offset);
  }

  vec3 getWorldPositionKm(float absoluteCgmLat, float mltHours, float altitudeKm) {
    float earthRadiusKm = float(${EARTH_RADIUS_KM});
    vec3 direction = uEarthFixedToWorld * getOvalDirection(uObserverHemisphere * absoluteCgmLat, mltHours);
    return direction * (earthRadiusKm + altitudeKm) - vec3(0.0, 0.0, earthRadiusKm);
  }

  void drawVertex(vec3 positionKm, float brightness) {
    bool isReflection = modelMatrix[2][2] < 0.0;
    vPositionKm = positionKm;
    vBrightness = brightness * uOpacity * (isReflection ? uReflectance : 1.0);
    gl_Position = projectDirection(positionKm);
  }
`;

const FRAGMENT_PRELUDE = /* glsl */ `
  uniform vec3 uColor;
  varying vec3 vPositionKm;
  varying float vBrightness;

  void drawFragment(vec3 color, vec3 direction) {
    float transmission = smoothstep(0.0, 0.05, direction.z);
    gl_FragColor = vec4(applyNightVision(1.0 - exp(-color * vBrightness * transmission)), 1.0);
  }
`;

const CURTAIN_DECLARATIONS = /* glsl */ `
  ${OVAL_NOISE_GLSL}
  varying vec3 vNormal;
  varying float vMltHours;
  varying float vHeight;
  flat varying float vSeed;
`;

/** Vertical sheets spread across the band. Their folds and rays are decorative, not forecast. */
export const CURTAIN_SHADERS = {
  vertexShader: /* glsl */ `
    ${VERTEX_PRELUDE}
    ${CURTAIN_DECLARATIONS}
    attribute float aStripFraction;

    float getWave(float mltHours, float cellCount, float hoursPerSecond) {
      return getOvalNoise(mltHours + hoursPerSecond * uAnimationSeconds, cellCount, vSeed) - 0.5;
    }

    vec3 getCurtainPositionKm(float mltHours, float height) {
      float cgmLat = sampleOval(mltHours, aStripFraction).x
        + 0.9 * getWave(mltHours, 41.0, 0.004) + 0.5 * getWave(mltHours, 149.0, -0.005)
        + 0.14 * getWave(mltHours, 401.0, 0.003);
      // Rays follow the magnetic field, which leans towards the equator.
      cgmLat -= 0.42 * height;
      float foldedMltHours = mltHours + 0.12 * getWave(mltHours, 131.0, 0.003);
      return getWorldPositionKm(cgmLat, foldedMltHours, float(${AURORA_ALTITUDE_KM}) + mix(-14.0, 210.0, height));
    }

    void main() {
      vSeed = floor(aStripFraction * 20.0);
      vMltHours = getStripMltHours(position.x);
      vHeight = position.y;
      vec3 bottomKm = getCurtainPositionKm(vMltHours, 0.0);
      vec3 rayKm = getCurtainPositionKm(vMltHours, 1.0) - bottomKm;
      vNormal = normalize(cross(getCurtainPositionKm(vMltHours + 0.005, 0.0) - bottomKm, rayKm));
      float patchiness = smoothstep(-0.45, 0.4, getWave(vMltHours, 59.0, -0.008));
      drawVertex(bottomKm + vHeight * rayKm, sampleOval(vMltHours, 0.5).y * mix(0.15, 1.0, patchiness));
    }
  `,
  fragmentShader: /* glsl */ `
    ${FRAGMENT_PRELUDE}
    ${CURTAIN_DECLARATIONS}
    const vec3 UPPER_COLOR = vec3(0.5, 0.1, 0.55);

    // Fades to its mean where the rays are narrower than a pixel.
    float getRays(float cellCount, float hoursPerSecond) {
      float rays = getOvalNoise(vMltHours + hoursPerSecond * uAnimationSeconds, cellCount, vSeed);
      return mix(rays, 0.5, smoothstep(0.1, 0.5, fwidth(vMltHours) * cellCount / 24.0));
    }

    void main() {
      vec3 direction = normalize(vPositionKm);
      float rays = 0.65 * getRays(900.0, 0.004) + 0.35 * getRays(3700.0, -0.002);
      float lowerBorder = smoothstep(0.0, 0.07, vHeight - 0.025 * (1.0 - rays));
      float lowerEmission = exp(-vHeight / mix(0.08, 0.26, rays)) * mix(0.9, 1.7, rays);
      float upperEmission = 0.55 * rays * smoothstep(0.1, 0.5, vHeight);
      // An oblique sheet is brighter. Fading it when edge-on softens the outline of each fold.
      float viewCosine = abs(dot(normalize(vNormal), direction));
      float thickness = smoothstep(0.0, 0.55, viewCosine) / (viewCosine + 0.3);
      vec3 color = uColor * uColor * 2.0 * lowerEmission + UPPER_COLOR * upperEmission;
      drawFragment(color * lowerBorder * (1.0 - smoothstep(0.2, 1.0, vHeight)) * thickness, direction);
    }
  `,
};

const GLOW_FRAGMENT_SHADER = /* glsl */ `
  ${FRAGMENT_PRELUDE}
  varying float vBandFraction;

  void main() {
    vec3 direction = normalize(vPositionKm);
    float profile = smoothstep(0.0, 0.5, min(vBandFraction, 1.0 - vBandFraction));
    // A line of sight near the horizon crosses more of the glowing layer.
    drawFragment(uColor * uColor * profile / (0.6 + 2.4 * abs(direction.z)), direction);
  }
`;

/** A diffuse horizontal sheet over the whole band. */
export const GLOW_SHADERS = {
  vertexShader: /* glsl */ `
    ${VERTEX_PRELUDE}
    varying float vBandFraction;

    void main() {
      float mltHours = getStripMltHours(position.x);
      vec2 oval = sampleOval(mltHours, position.y);
      vBandFraction = position.y;
      drawVertex(getWorldPositionKm(oval.x, mltHours, float(${AURORA_ALTITUDE_KM})), oval.y);
    }
  `,
  fragmentShader: GLOW_FRAGMENT_SHADER,
};

/** A diffuse horizontal sheet over the band around magnetic noon. */
export const CUSP_SHADERS = {
  vertexShader: /* glsl */ `
    ${VERTEX_PRELUDE}
    varying float vBandFraction;

    void main() {
      float mltHours = mix(float(${CUSP_START_MLT_HOURS}), float(${CUSP_END_MLT_HOURS}), position.x);
      float cgmLat = sampleOval(mltHours, position.y).x;
      float endFade = smoothstep(0.0, 0.3, min(position.x, 1.0 - position.x));
      vBandFraction = position.y;
      drawVertex(getWorldPositionKm(cgmLat, mltHours, float(${CUSP_ALTITUDE_KM})), endFade);
    }
  `,
  fragmentShader: GLOW_FRAGMENT_SHADER,
};
