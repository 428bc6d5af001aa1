import { BufferAttribute, BufferGeometry, Points } from 'three';

import type { RotationMatrix } from '@/domain/astronomy/frames';
import { type BrightStarAttributes, getBrightStarAttributes } from '@/domain/stars/brightStars';

import {
  BACKGROUND_MATERIAL_PARAMETERS,
  markAsBackground,
  setObjectRotation,
} from './celestialSphere';
import { DRAW_STAR_GLSL, STAR_FRAGMENT_SHADER } from './starShader';
import { createMaterial } from '../createMaterial';
import type { Layer, RenderContext } from '../types';

interface StarsInput {
  j2000ToWorld: RotationMatrix;
  /** The faintest star drawn: 6.5 for a dark sky. A lower value also dims the brighter ones. */
  limitingMagnitude: number;
}

const VERTEX_SHADER = /* glsl */ `
  ${DRAW_STAR_GLSL}
  attribute float magnitude;
  attribute float colorIndex;

  void main() {
    drawStar(position, magnitude, colorIndex);
  }
`;

/** Points of light at infinity. The geometry uses the arrays of `attributes` without copying. */
export function createStarPoints(context: RenderContext, attributes: BrightStarAttributes) {
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(attributes.directions, 3))
    .setAttribute('magnitude', new BufferAttribute(attributes.magnitudes, 1))
    .setAttribute('colorIndex', new BufferAttribute(attributes.colorIndices, 1));
  const material = createMaterial(context, {
    ...BACKGROUND_MATERIAL_PARAMETERS,
    uniforms: { uLimitingMagnitude: { value: 0 } },
    vertexShader: VERTEX_SHADER,
    fragmentShader: STAR_FRAGMENT_SHADER,
  });
  return markAsBackground(new Points(geometry, material));
}

/** The Bright Star Catalog in one draw call, behind everything else in the scene. */
export function createBrightStarsLayer(context: RenderContext): Layer<StarsInput> {
  const points = createStarPoints(context, getBrightStarAttributes());
  return {
    object: points,
    update({ j2000ToWorld, limitingMagnitude }) {
      setObjectRotation(points, j2000ToWorld);
      points.material.uniforms.uLimitingMagnitude.value = limitingMagnitude;
    },
  };
}
