import {
  Color,
  type IUniform,
  LinearSRGBColorSpace,
  ShaderMaterial,
  type ShaderMaterialParameters,
} from 'three';

import type { RenderContext } from './types';

const SHADER_PRELUDE = /* glsl */ `
  uniform float uNightVision;
  uniform float uPixelRatio;
  uniform float uAnimationSeconds;

  vec3 applyNightVision(vec3 color) {
    float brightness = dot(color, vec3(0.4, 0.45, 0.15));
    return mix(color, brightness * vec3(0.9, 0.06, 0.04), uNightVision);
  }
`;

interface MaterialParameters extends ShaderMaterialParameters {
  vertexShader: string;
  fragmentShader: string;
}

/**
 * Adds the shared uniforms to a shader material. Each fragment shader must pass its output through
 * `applyNightVision`. Shaders work in display (sRGB) values throughout.
 */
export function createMaterial(
  context: RenderContext,
  parameters: MaterialParameters,
): ShaderMaterial {
  return new ShaderMaterial({
    ...parameters,
    uniforms: { ...context.sharedUniforms, ...parameters.uniforms },
    vertexShader: SHADER_PRELUDE + parameters.vertexShader,
    fragmentShader: SHADER_PRELUDE + parameters.fragmentShader,
  });
}

/** A uniform for a "#RRGGBB" color, without three's conversion to linear values. */
export function createColorUniform(color: string): IUniform<Color> {
  return { value: new Color().setStyle(color, LinearSRGBColorSpace) };
}
