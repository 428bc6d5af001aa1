/**
 * The layout of assets/data/bright-stars.json, brightest star first. Hermes stores a column of
 * integers as one compact literal, where an object per star would each need its own bytecode.
 */
export interface BrightStarTable {
  hr: number[];
  ra: number[];
  dec: number[];
  mag: number[];
  colorIndex: (number | null)[];
  name: (string | null)[];
  bayer: (string | null)[];
  flamsteed: (string | null)[];
  constellation: string[];
}

/** Stored units per degree (`ra`, `dec`) and per magnitude (`mag`, `colorIndex`). */
export const BRIGHT_STAR_SCALES = { angle: 10_000, magnitude: 100 } as const;
