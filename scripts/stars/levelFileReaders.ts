import { readFileSync } from 'node:fs';
import path from 'node:path';

import { STAR_LEVELS } from '@/domain/stars/tileFormat';
import type { ByteRangeReader } from '@/domain/stars/tileReader';

export function getLevelFilePath(level: number): string {
  return path.join(__dirname, `../../assets/stars/tycho2-level-${level}.bin`);
}

/** Readers of the committed star files, for tests and benchmarks under Node. */
export function createLevelFileReaders(): ByteRangeReader[] {
  return STAR_LEVELS.map((_, level) => {
    const bytes = readFileSync(getLevelFilePath(level));
    return (offset, byteCount) => Promise.resolve(bytes.subarray(offset, offset + byteCount));
  });
}
