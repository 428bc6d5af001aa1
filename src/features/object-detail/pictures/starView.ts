import { DEFAULT_COLOR_INDEX } from '@/domain/stars/brightStars';
import { getJ2000Direction, type Star } from '@/domain/stars/star';
import { STAR_COLOR_GLSL } from '@/rendering/layers/starShader';
import type { RenderContext, SceneView } from '@/rendering/types';

import { createCanvasQuad } from './canvasQuad';
import { createStarFieldView } from './starFieldView';

const FIELD_OF_VIEW_DEG = 32;

/** A core, a halo and four diffraction spikes, as in a photograph through a telescope. */
const GLOW_GLSL = /* glsl */ `
  ${STAR_COLOR_GLSL}
  uniform float uColorIndex;

  vec3 getColor(vec2 offset) {
    float radius = length(offset);
    vec2 spikes = exp(-90.0 * abs(offset) - 4.5 * abs(offset.yx));
    float core = 4.0 * exp(-220.0 * radius * radius);
    float halo = 1.1 * exp(-9.0 * radius) + 0.22 * exp(-2.8 * radius);
    return getStarColor(uColorIndex) * (core + halo + 1.3 * (spikes.x + spikes.y));
  }
`;

export function createStarView(context: RenderContext, star: Star): SceneView<number> {
  const view = createStarFieldView(context, FIELD_OF_VIEW_DEG);
  const uColorIndex = { value: star.colorIndex ?? DEFAULT_COLOR_INDEX };
  view.scene.add(createCanvasQuad(context, GLOW_GLSL, { uColorIndex }));
  view.camera.lookAt(...getJ2000Direction(star));
  return view;
}
