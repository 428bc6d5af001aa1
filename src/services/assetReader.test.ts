import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { deviceAssetReader } from './assetReader';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));

const FILE_URI = 'file:///cache/asset';
const FILE_BYTES = Uint8Array.of(10, 11, 12, 13, 14);

const downloadAsync = jest.spyOn(Asset.prototype, 'downloadAsync');

// The reader caches by module ID, so each test takes a new one.
let moduleId = 0;
let handle;
let openFile;

beforeEach(() => {
  moduleId += 1;
  // As in an Android release build: "downloaded", but to a resource name instead of a file.
  const asset = new Asset({ name: 'moon', type: 'jpg', uri: 'assets_moon', width: 8, height: 4 });
  Object.assign(asset, { downloaded: true, localUri: asset.uri });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  downloadAsync.mockClear().mockImplementation(async function () {
    if (!this.downloaded) this.localUri = FILE_URI;
    return this;
  });

  handle = {
    readBytes: jest.fn((byteCount) => FILE_BYTES.slice(handle.offset, handle.offset + byteCount)),
    close: jest.fn(),
  };
  openFile = jest.fn(() => handle);
  File.mockImplementation(() => ({ open: openFile }));
});

test('an image has its size and a file URI', async () => {
  expect(await deviceAssetReader.loadImage(moduleId)).toEqual({
    localUri: FILE_URI,
    width: 8,
    height: 4,
  });
});

test('readBytes returns the requested range', async () => {
  expect(await deviceAssetReader.readBytes(moduleId, 1, 3)).toEqual(Uint8Array.of(11, 12, 13));
});

test('the file is opened read-only', async () => {
  await deviceAssetReader.readBytes(moduleId, 0, 1);
  expect(openFile).toHaveBeenCalledWith('r');
});

test('the file is closed after a failed read', async () => {
  handle.readBytes.mockImplementation(() => {
    throw new Error('I/O error');
  });
  await expect(deviceAssetReader.readBytes(moduleId, 0, 1)).rejects.toThrow('I/O error');
  expect(handle.close).toHaveBeenCalledTimes(1);
});

test('concurrent reads download through one Asset', async () => {
  await Promise.all([0, 1, 2].map((offset) => deviceAssetReader.readBytes(moduleId, offset, 1)));
  expect(new Set(downloadAsync.mock.contexts).size).toBe(1);
});

test('a failed download is repeated by the next read', async () => {
  downloadAsync.mockRejectedValueOnce(new Error('No space left'));
  await expect(deviceAssetReader.readBytes(moduleId, 0, 1)).rejects.toThrow('No space left');
  expect(await deviceAssetReader.readBytes(moduleId, 0, 1)).toEqual(Uint8Array.of(10));
});
