/** The layout of assets/stars/tycho2-level-N.bin, for the generator and the reader. */
import { addVectors, normalizeVector, scaleVector, type Vector } from '../geo/vector';
import { clamp } from '../math';
import { getTileCount, projectOntoTile, type TilePlane } from './cubeGrid';

/**
 * One file per level. A level holds the stars from its `minMagnitude` to that of the next. Level 0
 * also holds the few brighter ones, nearly all of them close companions of bright stars.
 */
export const STAR_LEVELS = [
  { gridSize: 2, minMagnitude: 6 },
  { gridSize: 4, minMagnitude: 8 },
  { gridSize: 8, minMagnitude: 10 },
  { gridSize: 16, minMagnitude: 11 },
] as const;

/** A record is three uint16: x, y, and magnitude code + 256 × colour code. */
export const STAR_RECORD = {
  wordCount: 3,
  byteCount: 6,
  coordinateScale: 0xffff,
  magnitudeScale: 16,
  colorScale: 64,
  colorOffset: 0.5,
  unknownColorCode: 255,
} as const;

/** "TYC2" as a little-endian uint32. */
const MAGIC_NUMBER = 0x32435954;
const FORMAT_VERSION = 1;
const HEADER_FIELD_COUNT = 4;

export interface StarRecord {
  direction: Vector;
  mag: number;
  colorIndex?: number;
}

export function encodeStarRecord(plane: TilePlane, star: StarRecord): number[] {
  const { coordinateScale, magnitudeScale, colorScale, colorOffset, unknownColorCode } =
    STAR_RECORD;
  const [x, y] = projectOntoTile(plane, star.direction);
  const magnitudeCode = clamp(Math.round(star.mag * magnitudeScale), 0, 0xff);
  const colorCode =
    star.colorIndex === undefined
      ? unknownColorCode
      : clamp(Math.round((star.colorIndex + colorOffset) * colorScale), 0, unknownColorCode - 1);
  return [
    Math.round(x * coordinateScale),
    Math.round(y * coordinateScale),
    magnitudeCode | (colorCode << 8),
  ];
}

export function decodeMagnitude(records: Uint16Array, index: number): number {
  return (records[index * STAR_RECORD.wordCount + 2] & 0xff) / STAR_RECORD.magnitudeScale;
}

export function decodeStarRecord(
  plane: TilePlane,
  records: Uint16Array,
  index: number,
): StarRecord {
  const { wordCount, coordinateScale, colorScale, colorOffset, unknownColorCode } = STAR_RECORD;
  const offset = index * wordCount;
  const x = scaleVector(plane.xAxis, records[offset] / coordinateScale);
  const y = scaleVector(plane.yAxis, records[offset + 1] / coordinateScale);
  const colorCode = records[offset + 2] >> 8;
  return {
    direction: normalizeVector(addVectors(plane.origin, addVectors(x, y))),
    mag: decodeMagnitude(records, index),
    colorIndex: colorCode === unknownColorCode ? undefined : colorCode / colorScale - colorOffset,
  };
}

/** The size of the header with its record offsets, which is also where the records start. */
export function getHeaderByteCount(gridSize: number): number {
  return (HEADER_FIELD_COUNT + getTileCount(gridSize) + 1) * Uint32Array.BYTES_PER_ELEMENT;
}

/** Tile i holds the records from `recordOffsets[i]` up to `recordOffsets[i + 1]`. */
export function encodeHeader(gridSize: number, recordOffsets: number[]): Uint8Array {
  const starCount = recordOffsets[getTileCount(gridSize)];
  const words = [MAGIC_NUMBER, FORMAT_VERSION, gridSize, starCount, ...recordOffsets];
  return new Uint8Array(Uint32Array.from(words).buffer);
}

/** Returns the record offsets. */
export function decodeHeader(gridSize: number, buffer: ArrayBuffer): Uint32Array {
  const words = new Uint32Array(buffer);
  if (words[0] !== MAGIC_NUMBER || words[1] !== FORMAT_VERSION || words[2] !== gridSize) {
    throw new Error(`Not a version ${FORMAT_VERSION} star file with gridSize ${gridSize}`);
  }
  return words.subarray(HEADER_FIELD_COUNT);
}
