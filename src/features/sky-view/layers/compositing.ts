import {
  CustomBlending,
  DoubleSide,
  OneFactor,
  OneMinusSrcColorFactor,
  type ShaderMaterialParameters,
} from 'three';

/** Back to front. The stars and the bodies come before all of these. */
export const RENDER_ORDER = { atmosphere: 1, aurora: 2, hills: 3, laser: 4 } as const;

/** For a glowing sheet. Screen blending adds light, but overlapping sheets never clip to white. */
export const LIGHT_MATERIAL_PARAMETERS: ShaderMaterialParameters = {
  transparent: true,
  blending: CustomBlending,
  blendSrc: OneFactor,
  blendDst: OneMinusSrcColorFactor,
  depthTest: false,
  side: DoubleSide,
  forceSinglePass: true,
};
