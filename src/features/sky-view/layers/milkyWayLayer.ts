import { MathUtils } from 'three';

import {
  BACKGROUND_MATERIAL_PARAMETERS,
  markAsBackground,
  SAMPLE_EQUIRECTANGULAR_GLSL,
  setObjectRotation,
} from '@/rendering/layers/celestialSphere';
import type { RenderContext } from '@/rendering/types';
import milkyWayMap from '@assets/textures/milky-way.jpg';

import { createSkyQuad } from './skyQuad';
import type { SkyLayer } from '../scene/types';

const FRAGMENT_SHADER = /* glsl */ `
  ${SAMPLE_EQUIRECTANGULAR_GLSL}
  uniform sampler2D uMap;
  uniform float uOpacity;
  varying vec3 vDirection;

  void main() {
    vec3 color = sampleEquirectangular(uMap, normalize(vDirection));
    // The photograph is more saturated than the eye sees it.
    color = mix(color, dot(color, vec3(0.4)) * vec3(0.9, 0.92, 1.0), 0.5);
    gl_FragColor = vec4(applyNightVision(color * uOpacity), 1.0);
  }
`;

export function createMilkyWayLayer(context: RenderContext): SkyLayer {
  const uniforms = { uMap: context.loadTexture(milkyWayMap), uOpacity: { value: 0 } };
  const quad = createSkyQuad(context, {
    ...BACKGROUND_MATERIAL_PARAMETERS,
    uniforms,
    fragmentShader: FRAGMENT_SHADER,
  });
  return {
    object: markAsBackground(quad),
    update({ input, j2000ToWorld, lighting, starView }) {
      // At high zoom the map is blurred, and the catalogue's stars take its place.
      const zoomOpacity = MathUtils.smoothstep(starView.fieldOfViewDeg, 3, 58);
      uniforms.uOpacity.value = 0.7 * lighting.darkness ** 2 * zoomOpacity;
      quad.visible = input.layers.stars && uniforms.uOpacity.value > 0;
      setObjectRotation(quad, j2000ToWorld);
    },
  };
}
