import { Asset } from 'expo-asset';
import { ImageLoader } from 'three';

import type { AssetReader } from '@/services/assetReader';

// Metro ignores Range headers, so each file is downloaded once and sliced.
const downloads = new Map<number, Promise<ArrayBuffer>>();

export const browserAssetReader: AssetReader = {
  loadImage: (moduleId) => new ImageLoader().loadAsync(Asset.fromModule(moduleId).uri),

  async readBytes(moduleId, offset, byteCount) {
    const download =
      downloads.get(moduleId) ??
      fetch(Asset.fromModule(moduleId).uri).then((response) => response.arrayBuffer());
    downloads.set(moduleId, download);
    return new Uint8Array((await download).slice(offset, offset + byteCount));
  },
};
