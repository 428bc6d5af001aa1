import { findTileIndex, getTileCount, getTilePlane } from '@/domain/stars/cubeGrid';
import { getJ2000Direction } from '@/domain/stars/star';
import { encodeHeader, encodeStarRecord, STAR_LEVELS } from '@/domain/stars/tileFormat';

import type { SourceStar } from './sourceCatalogs';

function findLevel({ mag }: SourceStar): number {
  return Math.max(
    0,
    STAR_LEVELS.findLastIndex(({ minMagnitude }) => mag >= minMagnitude),
  );
}

function encodeTile(gridSize: number, tileIndex: number, stars: SourceStar[]): Uint8Array {
  const plane = getTilePlane(gridSize, tileIndex);
  const words = stars
    .toSorted((a, b) => a.mag - b.mag)
    .flatMap((star) => encodeStarRecord(plane, { direction: getJ2000Direction(star), ...star }));
  return new Uint8Array(Uint16Array.from(words).buffer);
}

/** The file that holds those of `stars` that belong to `level`. */
export function encodeLevelFile(level: number, stars: SourceStar[]): Buffer {
  const { gridSize } = STAR_LEVELS[level];
  const tiles = Array.from({ length: getTileCount(gridSize) }, (): SourceStar[] => []);
  for (const star of stars.filter((star) => findLevel(star) === level)) {
    tiles[findTileIndex(gridSize, getJ2000Direction(star))].push(star);
  }

  const recordOffsets = [0];
  tiles.forEach((tile, index) => recordOffsets.push(recordOffsets[index] + tile.length));
  return Buffer.concat([
    encodeHeader(gridSize, recordOffsets),
    ...tiles.map((tile, index) => encodeTile(gridSize, index, tile)),
  ]);
}
