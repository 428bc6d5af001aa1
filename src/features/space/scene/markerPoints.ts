import { BufferAttribute, BufferGeometry, type IUniform, Points } from 'three';

import { createColorUniform, createMaterial } from '@/rendering/createMaterial';
import { setFixedRenderOrder } from '@/rendering/layers/celestialSphere';
import type { Layer, RenderContext } from '@/rendering/types';
import { updateAttributes } from '@/rendering/updateAttributes';

/** Over the lines and under the bodies. */
const RENDER_ORDER = -4;

const SPRITE_GLSL = /* glsl */ `
  const float GLOW_RADIUS = 2.5;
  varying float vRadiusPixels;
`;

const VERTEX_SHADER = /* glsl */ `
  ${SPRITE_GLSL}
  uniform float uMarkerScale;
  attribute float aRadius;

  // A depth test would cut a sprite that is close to the ground in half.
  bool isBehindEarth(vec3 point) {
    vec3 ray = point - cameraPosition;
    float fraction = clamp(-dot(cameraPosition, ray) / dot(ray, ray), 0.0, 1.0);
    return length(cameraPosition + fraction * ray) < 1.0;
  }

  void main() {
    vRadiusPixels = aRadius * uMarkerScale * uPixelRatio;
    gl_PointSize = max(2.0 * GLOW_RADIUS * vRadiusPixels, 1.0);
    vec4 clipPosition = projectionMatrix * viewMatrix * vec4(position, 1.0);
    gl_Position = isBehindEarth(position) ? vec4(0.0, 0.0, 2.0, 1.0) : clipPosition;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${SPRITE_GLSL}
  uniform vec3 uMarkerColor;

  void main() {
    float radius = 2.0 * GLOW_RADIUS * length(gl_PointCoord - 0.5);
    float disc = clamp((1.0 - radius) * vRadiusPixels + 0.5, 0.0, 1.0);
    float glow = 0.5 * (1.0 - smoothstep(0.0, GLOW_RADIUS, radius));
    vec3 color = mix(uMarkerColor, vec3(1.0), 0.7 * disc * smoothstep(1.0, 2.5, vRadiusPixels / uPixelRatio));
    gl_FragColor = vec4(applyNightVision(color), max(disc, glow) * min(vRadiusPixels / uPixelRatio, 1.0));
  }
`;

interface Markers {
  /** In the world frame, three components per marker. */
  positions: Float32Array;
  /** In points, before `uMarkerScale` is applied. */
  radii: Float32Array;
}

/** Glowing dots of constant size on screen. */
export function createMarkerPoints(
  context: RenderContext,
  color: string,
  uMarkerScale: IUniform<number>,
): Layer<Markers> {
  const geometry = new BufferGeometry();
  const material = createMaterial(context, {
    transparent: true,
    depthTest: false,
    uniforms: { uMarkerColor: createColorUniform(color), uMarkerScale },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
  });

  return {
    object: setFixedRenderOrder(new Points(geometry, material), RENDER_ORDER),
    update({ positions, radii }) {
      updateAttributes(geometry, {
        position: new BufferAttribute(positions, 3),
        aRadius: new BufferAttribute(radii, 1),
      });
    },
  };
}
