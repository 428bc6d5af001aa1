import { Mesh, SphereGeometry, Vector3 } from 'three';

import { LIMB_COVERAGE_GLSL } from '@/rendering/coverageGlsl';
import { createMaterial } from '@/rendering/createMaterial';
import { setFixedRenderOrder } from '@/rendering/layers/celestialSphere';
import type { Layer, RenderContext } from '@/rendering/types';
import dayMap from '@assets/textures/earth-day.jpg';
import lightsAndWaterMap from '@assets/textures/earth-lights-water.png';

import { type GlobeLayerInput, RENDER_ORDER } from './types';

const VERTEX_SHADER = /* glsl */ `
  varying vec2 vUv;
  varying vec3 vPosition;

  void main() {
    vUv = uv;
    vPosition = position;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${LIMB_COVERAGE_GLSL}
  uniform sampler2D uDayMap;
  uniform sampler2D uLightsAndWaterMap;
  uniform vec3 uSunDirection;
  uniform float uCityLights;
  varying vec2 vUv;
  varying vec3 vPosition;

  vec3 getDayColor(vec3 surface, float water, float sunSine, float glintCosine) {
    vec3 sunlight = mix(vec3(1.0, 0.72, 0.62), vec3(1.0), smoothstep(-0.04, 0.2, sunSine));
    vec3 ground = surface + water * vec3(0.02, 0.09, 0.2);
    float glint = water * (0.42 * pow(glintCosine, 160.0) + 0.12 * pow(glintCosine, 18.0));
    return sunlight * (ground * (0.42 + 0.85 * sqrt(max(sunSine, 0.0) + 0.01)) + glint * vec3(1.0, 0.93, 0.8));
  }

  vec3 getNightColor(vec3 surface, float water) {
    float relief = sqrt(dot(surface, vec3(0.3, 0.5, 0.2)));
    return vec3(0.014, 0.034, 0.09) + relief * mix(vec3(0.1, 0.135, 0.18), vec3(0.02, 0.06, 0.12), water);
  }

  void main() {
    vec3 normal = normalize(vPosition);
    vec3 viewDirection = normalize(cameraPosition - normal);
    // The sine of the Sun's elevation: -0.1 at the end of civil twilight, -0.2 of nautical.
    float sunSine = dot(normal, uSunDirection);
    float glintCosine = max(dot(normal, normalize(viewDirection + uSunDirection)), 0.0);
    vec3 surface = texture2D(uDayMap, vUv).rgb;
    vec2 masks = texture2D(uLightsAndWaterMap, vUv).rg;

    vec3 color = mix(
      getNightColor(surface, masks.g),
      getDayColor(surface, masks.g, sunSine, glintCosine),
      smoothstep(-0.16, 0.14, sunSine)
    );
    float lights = uCityLights * masks.r * (1.0 - smoothstep(-0.14, 0.0, sunSine));
    color += lights * mix(vec3(1.0, 0.58, 0.2), vec3(1.0, 0.76, 0.4), lights);

    float coverage = getLimbCoverage(max(dot(normal, viewDirection), 0.0), 0.001);
    gl_FragColor = vec4(applyNightVision(min(color, 1.0)), coverage);
  }
`;

export function createEarthLayer(context: RenderContext): Layer<GlobeLayerInput> {
  const uniforms = {
    uDayMap: context.loadTexture(dayMap),
    uLightsAndWaterMap: context.loadTexture(lightsAndWaterMap),
    uSunDirection: { value: new Vector3() },
    uCityLights: { value: 0 },
  };
  const material = createMaterial(context, {
    transparent: true,
    uniforms,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
  });
  // three's sphere has its pole on the y axis.
  const geometry = new SphereGeometry(1, 128, 64).deleteAttribute('normal').rotateX(Math.PI / 2);

  return {
    object: setFixedRenderOrder(new Mesh(geometry, material), RENDER_ORDER.earth),
    update({ sunDirection, layers }) {
      uniforms.uSunDirection.value.set(...sunDirection);
      uniforms.uCityLights.value = Number(layers.cityLights);
    },
  };
}
