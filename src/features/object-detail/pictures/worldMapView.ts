import { OrthographicCamera, Scene, Vector3 } from 'three';

import { getSubsolarPosition } from '@/domain/astronomy/sun';
import { convertToUnitVector } from '@/domain/geo/vector';
import type { RenderContext, SceneView } from '@/rendering/types';
import lightsAndWaterMap from '@assets/textures/earth-lights-water.png';

import { createCanvasQuad } from './canvasQuad';

const MAP_GLSL = /* glsl */ `
  uniform sampler2D uLightsAndWaterMap;
  uniform vec3 uSunDirection;

  vec3 getColor(vec2 offset) {
    vec2 masks = texture2D(uLightsAndWaterMap, 0.5 * offset + 0.5).rg;
    vec2 angles = radians(offset * vec2(180.0, 90.0));
    vec3 normal = vec3(cos(angles.y) * vec2(cos(angles.x), sin(angles.x)), sin(angles.y));
    vec3 day = mix(vec3(0.22, 0.33, 0.46), vec3(0.06, 0.15, 0.3), masks.g);
    vec3 night = mix(vec3(0.08, 0.12, 0.2), vec3(0.015, 0.04, 0.1), masks.g) + masks.r * vec3(1.0, 0.7, 0.3);
    return mix(night, day, smoothstep(-0.1, 0.05, dot(normal, uSunDirection)));
  }
`;

/** An equirectangular map of day and night, stretched to fill the canvas. */
export function createWorldMapView(context: RenderContext): SceneView<number> {
  const uSunDirection = { value: new Vector3() };
  const uLightsAndWaterMap = context.loadTexture(lightsAndWaterMap);
  return {
    scene: new Scene().add(
      createCanvasQuad(context, MAP_GLSL, { uLightsAndWaterMap, uSunDirection }),
    ),
    camera: new OrthographicCamera(),
    update(timeMs) {
      uSunDirection.value.set(...convertToUnitVector(getSubsolarPosition(timeMs)));
    },
    prepareFrame: () => false,
  };
}
