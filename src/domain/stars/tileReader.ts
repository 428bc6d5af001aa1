import { getTilePlane, type TilePlane } from './cubeGrid';
import {
  decodeHeader,
  decodeMagnitude,
  getHeaderByteCount,
  STAR_LEVELS,
  STAR_RECORD,
} from './tileFormat';
import type { StarTileAddress } from './tileSelection';

export type ByteRangeReader = (offset: number, byteCount: number) => Promise<Uint8Array>;

export interface StarTile extends StarTileAddress {
  plane: TilePlane;
  /** A three-component vertex attribute, brightest star first. See `STAR_RECORD`. */
  records: Uint16Array;
}

export type StarTileReader = (address: StarTileAddress) => Promise<StarTile>;

/** `levelReaders[n]` reads the file of level n. Each header is read once; tiles are not cached. */
export function createStarTileReader(levelReaders: readonly ByteRangeReader[]): StarTileReader {
  const recordOffsetsByLevel: (Promise<Uint32Array> | undefined)[] = [];

  async function readBuffer(level: number, offset: number, byteCount: number) {
    const bytes = await levelReaders[level](offset, byteCount);
    if (bytes.length !== byteCount) {
      throw new Error(
        `Star level ${level}: expected ${byteCount} bytes at offset ${offset}, read ${bytes.length}`,
      );
    }
    // Copies, because `bytes` may be an unaligned view of a larger buffer.
    return new Uint8Array(bytes).buffer;
  }

  function readRecordOffsets(level: number): Promise<Uint32Array> {
    const { gridSize } = STAR_LEVELS[level];
    return (recordOffsetsByLevel[level] ??= readBuffer(level, 0, getHeaderByteCount(gridSize))
      .then((buffer) => decodeHeader(gridSize, buffer))
      .catch((error: unknown) => {
        recordOffsetsByLevel[level] = undefined;
        throw error;
      }));
  }

  return async (address) => {
    const { level, tileIndex } = address;
    const { gridSize } = STAR_LEVELS[level];
    const [start, end] = (await readRecordOffsets(level)).subarray(tileIndex, tileIndex + 2);
    const offset = getHeaderByteCount(gridSize) + start * STAR_RECORD.byteCount;
    const buffer = await readBuffer(level, offset, (end - start) * STAR_RECORD.byteCount);
    return {
      ...address,
      plane: getTilePlane(gridSize, tileIndex),
      records: new Uint16Array(buffer),
    };
  };
}

/** The number of leading records that are at least as bright as `limitingMagnitude`. */
export function countVisibleStars({ records }: StarTile, limitingMagnitude: number): number {
  let low = 0;
  let high = records.length / STAR_RECORD.wordCount;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (decodeMagnitude(records, middle) <= limitingMagnitude) low = middle + 1;
    else high = middle;
  }
  return low;
}
