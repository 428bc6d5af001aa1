import type { StormLevel } from './types';

const STORM_LEVEL_LABELS = [
  'No storm',
  'G1 minor',
  'G2 moderate',
  'G3 strong',
  'G4 severe',
  'G5 extreme',
];

/** One decimal tells the thirds apart: "4.7", "5.0", "5.3". */
export function formatKp(kp: number): string {
  return kp.toFixed(1);
}

/** "No storm" or, for example, "G2 moderate". */
export function formatStormLevel(level: StormLevel): string {
  return STORM_LEVEL_LABELS[level];
}
