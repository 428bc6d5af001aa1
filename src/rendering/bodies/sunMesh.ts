import { AdditiveBlending, Mesh, type Object3D, PlaneGeometry } from 'three';

import { createSphereMesh } from './sphereMesh';
import { createMaterial } from '../createMaterial';
import { NOISE_GLSL } from '../layers/noiseShader';
import type { RenderContext } from '../types';

const SURFACE_GLSL = /* glsl */ `
  ${NOISE_GLSL}

  vec3 getSurfaceColor(vec3 normal, float viewCosine) {
    // Granules smaller than a pixel would flicker.
    float granuleWeight = 1.0 - smoothstep(0.01, 0.04, length(fwidth(normal)));
    float pattern = 0.5 * (getNoise(normal * 6.0) - 0.5) + 0.5 * (getNoise(normal * 17.0) - 0.5)
      + 0.7 * granuleWeight * (getNoise(normal * 55.0) - 0.5);
    float temperature = sqrt(viewCosine) + 0.24 * pattern;
    vec3 color = mix(vec3(1.0, 0.52, 0.12), vec3(1.0, 0.83, 0.38), smoothstep(0.1, 0.7, temperature));
    return mix(color, vec3(1.0, 0.98, 0.86), smoothstep(0.6, 1.1, temperature));
  }
`;

const GLOW_RADIUS_GLSL = 'const float GLOW_RADIUS = 6.0;';

const GLOW_VERTEX_SHADER = /* glsl */ `
  ${GLOW_RADIUS_GLSL}
  varying vec2 vOffset;

  void main() {
    vOffset = position.xy * GLOW_RADIUS;
    vec3 center = modelViewMatrix[3].xyz;
    // Perpendicular to the line of sight, so that perspective stretches it like the disc.
    vec3 right = normalize(cross(center, vec3(0.0, 1.0, 0.0)));
    vec3 up = normalize(cross(right, center));
    vec3 offset = (vOffset.x * right + vOffset.y * up) * length(modelViewMatrix[0].xyz);
    gl_Position = projectionMatrix * vec4(center + offset, 1.0);
  }
`;

const GLOW_FRAGMENT_SHADER = /* glsl */ `
  ${GLOW_RADIUS_GLSL}
  varying vec2 vOffset;

  void main() {
    float radius = length(vOffset);
    float height = max(radius - 1.0, 0.0);
    vec3 color = vec3(0.6, 0.42, 0.18) * exp(-3.0 * height) + vec3(0.4, 0.27, 0.13) * exp(-0.6 * height);
    color *= 1.0 - smoothstep(1.0, GLOW_RADIUS, radius);
    gl_FragColor = vec4(applyNightVision(color), 1.0);
  }
`;

/** The Sun with radius 1, and a glow out to 6 radii. The caller sets its position and scale. */
export function createSunMesh(context: RenderContext): Object3D {
  const glowMaterial = createMaterial(context, {
    transparent: true,
    blending: AdditiveBlending,
    depthWrite: false,
    vertexShader: GLOW_VERTEX_SHADER,
    fragmentShader: GLOW_FRAGMENT_SHADER,
  });
  const glow = new Mesh(new PlaneGeometry(2, 2), glowMaterial);
  glow.frustumCulled = false;
  // The disc covers the glow by draw order, which needs no depth precision.
  glow.renderOrder = -1;
  return createSphereMesh(context, SURFACE_GLSL).add(glow);
}
