import { Mesh, PlaneGeometry, Vector3 } from 'three';

import { toRadians } from '@/domain/geo/angles';
import { getAngleBetween } from '@/domain/geo/vector';
import { createMaterial } from '@/rendering/createMaterial';
import { setFixedRenderOrder } from '@/rendering/layers/celestialSphere';
import type { RenderContext } from '@/rendering/types';

import { LIGHT_MATERIAL_PARAMETERS, RENDER_ORDER } from './compositing';
import type { SkyLayer } from '../scene/types';

/** The beam stays on the picked object while that is this near the centre of the screen. */
const SNAP_RADIUS_POINTS = 40;

/** A ribbon of constant width from the user's right hand into the sky; perspective tapers it. */
const VERTEX_SHADER = /* glsl */ `
  uniform vec3 uTargetDirection;
  varying vec2 vBeamPosition;
  const float BEAM_LENGTH = 7.0;

  void main() {
    vec2 screenExtent = 1.0 / vec2(projectionMatrix[0][0], projectionMatrix[1][1]);
    vec3 hand = vec3(vec2(0.9, -1.06) * screenExtent, -1.0);
    vec3 tip = mat3(viewMatrix) * uTargetDirection * BEAM_LENGTH;
    vec3 offset = normalize(cross(hand, tip)) * position.y * 0.05 * screenExtent.y;
    vec4 clipPosition = projectionMatrix * vec4(mix(hand, tip, position.x) + offset, 1.0);
    vBeamPosition = position.xy;
    gl_Position = vec4(clipPosition.xy, 0.0, clipPosition.w);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  varying vec2 vBeamPosition;

  void main() {
    float offset = abs(vBeamPosition.y);
    float coreWidth = max(0.13, 0.6 * fwidth(vBeamPosition.y));
    float core = exp(-offset * offset / (coreWidth * coreWidth));
    float halo = exp(-3.5 * offset) * max(1.0 - offset, 0.0);
    vec3 color = vec3(0.5, 0.75, 0.5) * core + vec3(0.05, 0.62, 0.24) * halo;
    gl_FragColor = vec4(applyNightVision(color) * (1.0 - smoothstep(0.85, 1.0, vBeamPosition.x)), 1.0);
  }
`;

export function createLaserLayer(context: RenderContext): SkyLayer {
  const uniforms = { uTargetDirection: { value: new Vector3() } };
  const material = createMaterial(context, {
    ...LIGHT_MATERIAL_PARAMETERS,
    uniforms,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
  });
  const beam = new Mesh(new PlaneGeometry(1, 2).translate(0.5, 0, 0), material);
  return {
    object: setFixedRenderOrder(beam, RENDER_ORDER.laser),
    update({ input, viewDirection, selectionDirection, radiansPerPoint }) {
      beam.visible = input.isLaserOn;
      const isSnapped =
        selectionDirection !== null &&
        input.selection?.kind !== 'constellation' &&
        toRadians(getAngleBetween(viewDirection, selectionDirection)) <
          SNAP_RADIUS_POINTS * radiansPerPoint;
      uniforms.uTargetDirection.value.fromArray(isSnapped ? selectionDirection : viewDirection);
    },
  };
}
