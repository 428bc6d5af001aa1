import { InstancedBufferAttribute } from 'three';

import { createInstancedStrip } from '../createInstancedStrip';

interface StripLayout {
  /** Per hemisphere. */
  stripCount: number;
  columnCount: number;
  rowCount: number;
}

/**
 * Strips around both magnetic poles, for a vertex shader to position with `OVAL_GLSL`; their mesh
 * needs `setFixedRenderOrder`. `position.x` runs from 0 to 1 along a strip and `position.y` across
 * it. `aHemisphere` is 1 or -1, and `aStripFraction` spaces the strips evenly between 0 and 1.
 */
export function createOvalStrips({ stripCount, columnCount, rowCount }: StripLayout) {
  const fractions = Array.from({ length: stripCount }, (_, index) => (index + 0.5) / stripCount);
  const hemispheres = [1, -1].flatMap((sign) => fractions.map(() => sign));

  const geometry = createInstancedStrip(columnCount, rowCount)
    .setAttribute('aHemisphere', createInstanceAttribute(hemispheres))
    .setAttribute('aStripFraction', createInstanceAttribute([...fractions, ...fractions]));
  geometry.instanceCount = hemispheres.length;
  return geometry;
}

function createInstanceAttribute(values: number[]): InstancedBufferAttribute {
  return new InstancedBufferAttribute(new Float32Array(values), 1);
}
