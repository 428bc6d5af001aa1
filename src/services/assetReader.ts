import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

/** An image in the form that the GL context's `texSubImage2D` accepts. */
export interface TextureImage {
  width: number;
  height: number;
}

export interface AssetReader {
  loadImage: (moduleId: number) => Promise<TextureImage>;
  readBytes: (moduleId: number, offset: number, byteCount: number) => Promise<Uint8Array>;
}

/** One Asset joins concurrent downloads. Separate ones would each truncate the same cache file. */
const assets = new Map<number, Asset>();

// In an Android release build, Asset.fromModule marks an image as downloaded, with a drawable
// name that expo-gl cannot open as its localUri. A new Asset copies the resource to a file.
function createAsset(moduleId: number): Asset {
  const { name, type, hash, uri } = Asset.fromModule(moduleId);
  return new Asset({ name, type, hash, uri });
}

async function resolveFileUri(moduleId: number): Promise<string> {
  const asset = assets.get(moduleId) ?? createAsset(moduleId);
  assets.set(moduleId, asset);
  const { name, localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri after its download`);
  return localUri;
}

export const deviceAssetReader: AssetReader = {
  async loadImage(moduleId) {
    const { name, width, height } = Asset.fromModule(moduleId);
    if (width === null || height === null) throw new Error(`Asset ${name} is not an image`);
    return { localUri: await resolveFileUri(moduleId), width, height };
  },

  async readBytes(moduleId, offset, byteCount) {
    // iOS opens read-write by default, which fails inside the read-only app bundle.
    const handle = new File(await resolveFileUri(moduleId)).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
};
