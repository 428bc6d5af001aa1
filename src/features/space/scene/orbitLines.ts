import { InstancedBufferAttribute } from 'three';

import { createInstancedStrip } from '@/rendering/createInstancedStrip';
import type { Layer, RenderContext } from '@/rendering/types';
import { updateAttributes } from '@/rendering/updateAttributes';

import { createRibbonMesh, type RibbonStyle } from './ribbonMesh';

const SEGMENT_COUNT = 128;

/** position.x is the fraction of a revolution behind the orbiting object. */
const VERTEX_SHADER = /* glsl */ `
  attribute vec3 aPosition;
  attribute vec3 aVelocity;
  attribute float aOpacity;

  void main() {
    vec3 momentum = cross(aPosition, aVelocity);
    vec3 pole = normalize(momentum);
    vec3 radial = normalize(aPosition);
    vec3 eccentricity = cross(aVelocity, momentum) - radial;
    float angle = -radians(360.0) * position.x;
    vec3 direction = cos(angle) * radial + sin(angle) * cross(pole, radial);
    float radius = dot(momentum, momentum) / (1.0 + dot(eccentricity, direction));
    float trail = mix(0.42, 1.0, pow(1.0 - position.x, 3.0));
    drawRibbon(radius * direction, cross(pole, direction + eccentricity), 2.0 * position.y - 1.0, aOpacity * trail);
    if (aPosition == vec3(0.0)) gl_Position = vec4(0.0, 0.0, 2.0, 1.0);
  }
`;

interface OrbitStates {
  /** Three components per orbit. An orbit whose position is the origin is not drawn. */
  positions: Float32Array;
  /** Inertial, in units of the speed of a circular orbit of radius 1. */
  velocities: Float32Array;
  opacities: Float32Array;
}

/**
 * Orbits around the origin in one draw call. The shader derives each ellipse from one position and
 * velocity, so it passes exactly through its object and costs no further propagation.
 */
export function createOrbitLines(context: RenderContext, style: RibbonStyle): Layer<OrbitStates> {
  const geometry = createInstancedStrip(SEGMENT_COUNT);

  return {
    object: createRibbonMesh(context, geometry, VERTEX_SHADER, style),
    update({ positions, velocities, opacities }) {
      updateAttributes(geometry, {
        aPosition: new InstancedBufferAttribute(positions, 3),
        aVelocity: new InstancedBufferAttribute(velocities, 3),
        aOpacity: new InstancedBufferAttribute(opacities, 1),
      });
      geometry.instanceCount = opacities.length;
    },
  };
}
