import { PerspectiveCamera, Scene } from 'three';

import { IDENTITY_ROTATION } from '@/domain/astronomy/frames';
import { createColorUniform } from '@/rendering/createMaterial';
import { createBrightStarsLayer } from '@/rendering/layers/brightStarsLayer';
import type { RenderContext, SceneView } from '@/rendering/types';
import { defaultPalette } from '@/theme/palettes';

import { createCanvasQuad } from './canvasQuad';

const LIMITING_MAGNITUDE = 7.2;

const SKY_GLSL = /* glsl */ `
  uniform vec3 uCenterColor;
  uniform vec3 uEdgeColor;

  vec3 getColor(vec2 offset) {
    return mix(uCenterColor, uEdgeColor, smoothstep(0.0, 1.7, length(offset)));
  }
`;

/** The real stars in the J2000 frame, north up. The caller aims the camera and adds its subject. */
export function createStarFieldView(
  context: RenderContext,
  fieldOfViewDeg: number,
): SceneView<number> {
  const camera = new PerspectiveCamera(fieldOfViewDeg, 1, 1, 100);
  camera.up.set(0, 0, 1);
  const stars = createBrightStarsLayer(context);
  stars.update({ j2000ToWorld: IDENTITY_ROTATION, limitingMagnitude: LIMITING_MAGNITUDE });
  const sky = createCanvasQuad(context, SKY_GLSL, {
    uCenterColor: createColorUniform(defaultPalette.surfaceRaised),
    uEdgeColor: createColorUniform(defaultPalette.background),
  });

  return {
    scene: new Scene().add(sky, stars.object),
    camera,
    update: () => undefined,
    prepareFrame({ viewport }) {
      camera.aspect = viewport.width / viewport.height;
      camera.updateProjectionMatrix();
      return false;
    },
  };
}
