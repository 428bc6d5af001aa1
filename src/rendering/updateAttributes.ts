import { BufferAttribute, type BufferGeometry } from 'three';

/** Writes into the existing GL buffers where the sizes match, and otherwise replaces them. */
export function updateAttributes(
  geometry: BufferGeometry,
  attributes: Record<string, BufferAttribute>,
): void {
  for (const [name, attribute] of Object.entries(attributes)) {
    const existing = geometry.getAttribute(name);
    if (existing instanceof BufferAttribute && existing.count === attribute.count) {
      existing.copyArray(attribute.array);
      existing.needsUpdate = true;
    } else {
      geometry.dispose();
      geometry.setAttribute(name, attribute);
    }
  }
}
