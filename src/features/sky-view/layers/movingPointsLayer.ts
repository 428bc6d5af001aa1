import type { Vector } from '@/domain/geo/vector';
import { createStarPoints } from '@/rendering/layers/brightStarsLayer';
import type { Layer, RenderContext } from '@/rendering/types';

interface MovingPointsInput {
  points: readonly { direction: Vector; magnitude: number; colorIndex: number }[];
  limitingMagnitude: number;
}

/** Up to `capacity` star-like points whose positions change from frame to frame. */
export function createMovingPointsLayer(
  context: RenderContext,
  capacity: number,
): Layer<MovingPointsInput> {
  const directions = new Float32Array(3 * capacity);
  const magnitudes = new Float32Array(capacity);
  const colorIndices = new Float32Array(capacity);
  const object = createStarPoints(context, { directions, magnitudes, colorIndices });
  return {
    object,
    update({ points, limitingMagnitude }) {
      points.slice(0, capacity).forEach(({ direction, magnitude, colorIndex }, index) => {
        directions.set(direction, 3 * index);
        magnitudes[index] = magnitude;
        colorIndices[index] = colorIndex;
      });
      for (const attribute of Object.values(object.geometry.attributes))
        attribute.needsUpdate = true;
      object.visible = points.length > 0;
      object.geometry.setDrawRange(0, points.length);
      object.material.uniforms.uLimitingMagnitude.value = limitingMagnitude;
    },
  };
}
