import { Mesh, PlaneGeometry, type ShaderMaterialParameters } from 'three';

import { createMaterial } from '@/rendering/createMaterial';
import type { RenderContext } from '@/rendering/types';

const VERTEX_SHADER = /* glsl */ `
  varying vec3 vDirection;

  void main() {
    vec3 viewDirection = vec3(position.x / projectionMatrix[0][0], position.y / projectionMatrix[1][1], -1.0);
    vDirection = viewDirection * mat3(modelViewMatrix);
    gl_Position = vec4(position.xy, 0.0, 1.0);
  }
`;

/** Fills the screen. Its fragment shader gets `vDirection`, the line of sight in the mesh's frame. */
export function createSkyQuad(
  context: RenderContext,
  parameters: ShaderMaterialParameters & { fragmentShader: string },
) {
  const material = createMaterial(context, { ...parameters, vertexShader: VERTEX_SHADER });
  return new Mesh(new PlaneGeometry(2, 2), material);
}
