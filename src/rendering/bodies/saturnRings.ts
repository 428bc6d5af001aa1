import { DoubleSide, type IUniform, Mesh, RingGeometry, type Vector3 } from 'three';

import { createMaterial } from '../createMaterial';
import type { RenderContext } from '../types';

/** The outer edge, in planet radii. */
export const SATURN_RING_RADIUS = 2.27;

const VERTEX_SHADER = /* glsl */ `
  varying vec3 vBodyPosition;
  varying vec3 vCameraDirection;

  void main() {
    vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
    vBodyPosition = position;
    vCameraDirection = normalize(-viewPosition.xyz * mat3(modelViewMatrix));
    gl_Position = projectionMatrix * viewPosition;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 uSunDirection;
  varying vec3 vBodyPosition;
  varying vec3 vCameraDirection;

  float getRingCoverage(float radius, float innerRadius, float outerRadius) {
    float edgeDistance = min(radius - innerRadius, outerRadius - radius);
    return clamp(edgeDistance / fwidth(radius) + 0.5, 0.0, 1.0);
  }

  // 0 when the ray from this fragment along the direction hits the planet.
  float getClearance(vec3 direction) {
    float nearestDistance = max(-dot(vBodyPosition, direction), 0.0);
    return smoothstep(0.98, 1.01, length(vBodyPosition + nearestDistance * direction));
  }

  void main() {
    float radius = length(vBodyPosition);
    // The C, B and A rings, in planet radii. The Cassini division separates the last two.
    float opacity = 0.25 * getRingCoverage(radius, 1.24, 1.53)
      + 0.95 * getRingCoverage(radius, 1.53, 1.95)
      + 0.68 * getRingCoverage(radius, 2.03, ${SATURN_RING_RADIUS});
    vec3 color = vec3(0.9, 0.82, 0.66) * mix(0.1, 1.0, getClearance(uSunDirection));
    gl_FragColor = vec4(applyNightVision(color), opacity * getClearance(normalize(vCameraDirection)));
  }
`;

/** Rings for a planet of radius 1 whose pole is z. `uSunDirection` is in the planet's frame. */
export function createSaturnRings(context: RenderContext, uSunDirection: IUniform<Vector3>): Mesh {
  const material = createMaterial(context, {
    transparent: true,
    depthWrite: false,
    side: DoubleSide,
    uniforms: { uSunDirection },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
  });
  return new Mesh(new RingGeometry(1.1, 2.5, 48), material);
}
