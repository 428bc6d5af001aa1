import { AdditiveBlending, BackSide, Mesh, SphereGeometry, Vector3 } from 'three';

import { createMaterial } from '@/rendering/createMaterial';
import type { Layer, RenderContext } from '@/rendering/types';

import { type GlobeLayerInput, RENDER_ORDER } from './types';

/** In Earth radii; exaggerated, since the true atmosphere would be two points thick. */
const SHELL_ALTITUDE = 0.16;

const VERTEX_SHADER = /* glsl */ `
  varying vec3 vPosition;

  void main() {
    vPosition = position;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 uSunDirection;
  uniform float uShellAltitude;
  varying vec3 vPosition;

  void main() {
    vec3 ray = normalize(vPosition - cameraPosition);
    vec3 nearestPoint = vPosition - dot(vPosition, ray) * ray;
    float nearestRadius = length(nearestPoint);
    // 0 when the ray misses the ground.
    float viewCosine = sqrt(max(1.0 - nearestRadius * nearestRadius, 0.0));
    float altitude = max(nearestRadius - 1.0, 0.0);
    float sunSine = dot(normalize(nearestPoint - viewCosine * ray), uSunDirection);

    float rim = exp(-110.0 * altitude - 26.0 * viewCosine * viewCosine);
    float haze = exp(-26.0 * altitude - 3.2 * viewCosine) * (1.0 - smoothstep(0.4, 0.95, altitude / uShellAltitude));
    float daylight = mix(0.3, 1.0, smoothstep(-0.35, 0.25, sunSine));
    float twilight = exp(-60.0 * sunSine * sunSine) * smoothstep(-0.2, 1.0, dot(ray, uSunDirection));
    vec3 rimColor = mix(vec3(0.2, 0.38, 0.52), vec3(1.0, 0.45, 0.1), twilight);

    vec3 color = daylight * (haze * vec3(0.1, 0.27, 0.66) + rim * rimColor);
    gl_FragColor = vec4(applyNightVision(color), 1.0);
  }
`;

/** Haze over the disc and a rim around it. Back faces are drawn, so the camera can be inside. */
export function createAtmosphereLayer(context: RenderContext): Layer<GlobeLayerInput> {
  const uSunDirection = { value: new Vector3() };
  const material = createMaterial(context, {
    transparent: true,
    blending: AdditiveBlending,
    side: BackSide,
    depthTest: false,
    uniforms: { uSunDirection, uShellAltitude: { value: SHELL_ALTITUDE } },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
  });
  const mesh = new Mesh(new SphereGeometry(1 + SHELL_ALTITUDE, 48, 24), material);
  mesh.renderOrder = RENDER_ORDER.atmosphere;

  return {
    object: mesh,
    update({ sunDirection, layers }) {
      uSunDirection.value.set(...sunDirection);
      mesh.visible = layers.skyColor;
    },
  };
}
