import { type IUniform, Mesh, PlaneGeometry } from 'three';

import { createMaterial } from '@/rendering/createMaterial';
import {
  BACKGROUND_MATERIAL_PARAMETERS,
  markAsBackground,
} from '@/rendering/layers/celestialSphere';
import type { RenderContext } from '@/rendering/types';

const VERTEX_SHADER = /* glsl */ `
  varying vec2 vOffset;

  void main() {
    vOffset = position.xy * vec2(projectionMatrix[1][1] / projectionMatrix[0][0], 1.0);
    gl_Position = vec4(position.xy, 0.0, 1.0);
  }
`;

const FRAGMENT_MAIN_GLSL = /* glsl */ `
  varying vec2 vOffset;

  void main() {
    gl_FragColor = vec4(applyNightVision(min(getColor(vOffset), 1.0)), 1.0);
  }
`;

/**
 * Adds light to the whole background. `colorGlsl` declares `vec3 getColor(vec2 offset)`, where the
 * offset is from the centre, in half heights of the camera's frustum.
 */
export function createCanvasQuad(
  context: RenderContext,
  colorGlsl: string,
  uniforms: Record<string, IUniform>,
): Mesh {
  const material = createMaterial(context, {
    ...BACKGROUND_MATERIAL_PARAMETERS,
    uniforms,
    vertexShader: VERTEX_SHADER,
    fragmentShader: colorGlsl + FRAGMENT_MAIN_GLSL,
  });
  return markAsBackground(new Mesh(new PlaneGeometry(2, 2), material));
}
