import { type IUniform, Mesh, SphereGeometry } from 'three';

import { LIMB_COVERAGE_GLSL } from '../coverageGlsl';
import { createMaterial } from '../createMaterial';
import type { RenderContext } from '../types';

const VARYINGS_GLSL = /* glsl */ `
  varying vec3 vBodyPosition;
  varying vec3 vViewNormal;
  varying vec3 vViewPosition;
`;

const VERTEX_SHADER = /* glsl */ `
  ${VARYINGS_GLSL}

  void main() {
    vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
    vBodyPosition = position;
    vViewNormal = normalize(normalMatrix * position);
    vViewPosition = viewPosition.xyz;
    gl_Position = projectionMatrix * viewPosition;
  }
`;

const FRAGMENT_MAIN_GLSL = /* glsl */ `
  ${LIMB_COVERAGE_GLSL}
  ${VARYINGS_GLSL}

  void main() {
    float viewCosine = max(dot(normalize(vViewNormal), -normalize(vViewPosition)), 0.0);
    vec3 color = getSurfaceColor(normalize(vBodyPosition), viewCosine);
    gl_FragColor = vec4(applyNightVision(min(color, 1.0)), getLimbCoverage(viewCosine, 0.006));
  }
`;

/** A unit sphere. `surfaceGlsl` declares `vec3 getSurfaceColor(vec3 normal, float viewCosine)`. */
export function createSphereMesh(
  context: RenderContext,
  surfaceGlsl: string,
  uniforms: Record<string, IUniform> = {},
) {
  const material = createMaterial(context, {
    transparent: true,
    uniforms,
    vertexShader: VERTEX_SHADER,
    fragmentShader: surfaceGlsl + FRAGMENT_MAIN_GLSL,
  });
  return new Mesh(new SphereGeometry(1, 48, 24), material);
}
