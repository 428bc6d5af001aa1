import {
  AdditiveBlending,
  Matrix4,
  type Mesh,
  type Object3D,
  type Points,
  type ShaderMaterialParameters,
  Sphere,
} from 'three';

import type { RotationMatrix } from '@/domain/astronomy/frames';

/**
 * Clip coordinates of a direction at infinity in the object's frame. They depend on neither the
 * camera's position nor its near and far planes.
 */
export const PROJECT_DIRECTION_GLSL = /* glsl */ `
  vec4 projectDirection(vec3 direction) {
    vec4 clipPosition = projectionMatrix * vec4(mat3(modelViewMatrix) * direction, 0.0);
    return vec4(clipPosition.xy, 0.0, clipPosition.w);
  }
`;

/** The color at a unit vector on a map with longitude −180° at its left edge. */
export const SAMPLE_EQUIRECTANGULAR_GLSL = /* glsl */ `
  vec3 sampleEquirectangular(sampler2D map, vec3 direction) {
    // The offset avoids atan(0, 0) at the poles, which is undefined.
    vec2 angles = vec2(atan(direction.y, direction.x + 1e-12), asin(clamp(direction.z, -1.0, 1.0)));
    vec2 coordinates = degrees(angles) / vec2(360.0, 180.0) + 0.5;
    // The jump of 1 at the antimeridian would select the smallest mipmap and draw a seam.
    vec2 xGradient = dFdx(coordinates);
    vec2 yGradient = dFdy(coordinates);
    return textureGrad(map, coordinates, xGradient - round(xGradient), yGradient - round(yGradient)).rgb;
  }
`;

/** Not `transparent`, so that three draws it in the opaque pass, where it can come first. */
export const BACKGROUND_MATERIAL_PARAMETERS: ShaderMaterialParameters = {
  blending: AdditiveBlending,
  depthTest: false,
  depthWrite: false,
};

const BACKGROUND_RENDER_ORDER = -100;

/** For an object that its vertex shader positions, so that its bounds can neither cull nor sort it. */
export function setFixedRenderOrder<Drawable extends Mesh | Points>(
  object: Drawable,
  renderOrder: number,
): Drawable {
  object.renderOrder = renderOrder;
  object.frustumCulled = false;
  // Otherwise three scans every vertex to compute one.
  object.geometry.boundingSphere = new Sphere();
  return object;
}

/** Draws `object` before every other one, which therefore covers it. */
export function markAsBackground<Drawable extends Mesh | Points>(object: Drawable): Drawable {
  return setFixedRenderOrder(object, BACKGROUND_RENDER_ORDER);
}

/** The matrix converts from the frame of `object` to that of its parent. */
export function setObjectRotation(object: Object3D, [x, y, z]: RotationMatrix): void {
  object.setRotationFromMatrix(new Matrix4(...x, 0, ...y, 0, ...z, 0, 0, 0, 0, 1));
}
