import { closeSync, openSync, readSync } from 'node:fs';

import type { AssetReader } from '@/services/assetReader';

/** For Jest and the benchmarks, where an imported .bin asset resolves to its file path. */
export const fileAssetReader: AssetReader = {
  loadImage: () => Promise.resolve({ localUri: 'file:///texture.jpg', width: 2, height: 1 }),

  readBytes(filePath, offset, byteCount) {
    const bytes = new Uint8Array(byteCount);
    const descriptor = openSync(String(filePath), 'r');
    const readCount = readSync(descriptor, bytes, 0, byteCount, offset);
    closeSync(descriptor);
    return Promise.resolve(bytes.subarray(0, readCount));
  },
};
