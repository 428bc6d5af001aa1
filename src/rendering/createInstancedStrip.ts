import { InstancedBufferGeometry, PlaneGeometry } from 'three';

/** A grid for a vertex shader to position once per instance. Its x and y run from 0 to 1. */
export function createInstancedStrip(columnCount = 1, rowCount = 1): InstancedBufferGeometry {
  const plane = new PlaneGeometry(1, 1, columnCount, rowCount);
  return new InstancedBufferGeometry()
    .setIndex(plane.index)
    .setAttribute('position', plane.getAttribute('position'))
    .translate(0.5, 0.5, 0);
}
