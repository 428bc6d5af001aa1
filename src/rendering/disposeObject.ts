import { BufferGeometry, type Object3D, ShaderMaterial, Texture } from 'three';

/** Frees the geometries, materials and uniform textures of `root` and its descendants. */
export function disposeObject(root: Object3D): void {
  root.traverse((object) => {
    if ('geometry' in object && object.geometry instanceof BufferGeometry)
      object.geometry.dispose();
    if ('material' in object && object.material instanceof ShaderMaterial) {
      for (const uniform of Object.values(object.material.uniforms)) {
        if (uniform.value instanceof Texture) uniform.value.dispose();
      }
      object.material.dispose();
    }
  });
}
