import { findBinAt, interpolateKp } from '@/domain/forecast/kp';
import type { KpForecastBin } from '@/domain/forecast/types';

/** `ovalKp` sizes the oval. Only `forecast` supports a status or a chance. */
export type TimelineKp =
  | { coverage: 'forecast'; ovalKp: number; binKp: number }
  | { coverage: 'beyond'; ovalKp: number }
  | { coverage: 'gap' | 'none'; ovalKp: null };

export function getTimelineKp(bins: readonly KpForecastBin[], timeMs: number): TimelineKp {
  const lastBin = bins.at(-1);
  if (!lastBin) return { coverage: 'none', ovalKp: null };
  if (timeMs >= lastBin.endUtc) return { coverage: 'beyond', ovalKp: lastBin.kp };

  const bin = findBinAt(bins, timeMs);
  const ovalKp = interpolateKp(bins, timeMs);
  return bin && ovalKp !== null
    ? { coverage: 'forecast', ovalKp, binKp: bin.kp }
    : { coverage: 'gap', ovalKp: null };
}
