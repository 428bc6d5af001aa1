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

const fileUris = new Map<number, string>();

async function resolveFileUri(moduleId: number): Promise<string> {
  const cachedUri = fileUris.get(moduleId);
  if (cachedUri) return cachedUri;

  // In an Android release build, Asset.fromModule marks an image as downloaded, with a drawable
  // name that expo-gl cannot open as its localUri. A new Asset copies the resource to a file.
  const { name, type, hash, uri } = Asset.fromModule(moduleId);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name}.${type} has no localUri after its download`);
  fileUris.set(moduleId, localUri);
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
