import { AdditiveBlending, MathUtils } from 'three';

import { createSphereMesh } from '@/rendering/bodies/sphereMesh';
import type { RenderContext } from '@/rendering/types';

import { placeBody } from './placeBody';
import type { SpaceLayer } from './types';

/** Camera distances in Earth radii. */
const FADE_START_DISTANCE = 50;
const FADE_END_DISTANCE = 170;

const SURFACE_GLSL = /* glsl */ `
  uniform float uOpacity;

  vec3 getSurfaceColor(vec3 normal, float viewCosine) {
    return uOpacity * mix(vec3(0.5, 0.8, 1.0), vec3(0.08, 0.26, 0.7), viewCosine);
  }
`;

/** The Earth keeps its true scale, so from far away a blue disc marks it among the planets. */
export function createEarthHaloLayer(context: RenderContext): SpaceLayer {
  const uOpacity = { value: 0 };
  const mesh = createSphereMesh(context, SURFACE_GLSL, { uOpacity });
  mesh.material.setValues({ blending: AdditiveBlending, depthTest: false });

  return {
    object: mesh,
    prepareFrame({ camera }) {
      const distance = camera.position.length();
      uOpacity.value = MathUtils.smoothstep(distance, FADE_START_DISTANCE, FADE_END_DISTANCE);
      const target = placeBody(mesh, camera, { body: 'earth', position: [0, 0, 0], sizeFactor: 1 });
      return uOpacity.value > 0 ? [target] : [];
    },
  };
}
