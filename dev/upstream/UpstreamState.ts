import { z } from 'zod';

import type { KpForecastBin } from '@/domain/forecast/types';
import { HOUR_MS } from '@/domain/time/duration';

import { createKpSeries, getBinStart, type KpSeries, shiftRecordedBins } from './kpSeries';
import type { ReceivedPush } from './receivedPush';

export const upstreamModeSchema = z.enum(['normal', 'slow', 'failing']);
export type UpstreamMode = z.infer<typeof upstreamModeSchema>;

/**
 * Inside the server's 24-hour alert window, and more than 6 hours after the sample storm, so that
 * the server treats an injected storm as a separate one.
 */
const INJECTION_LEAD_MS = 21 * HOUR_MS;

/** What the stand-in serves and what it has received. */
export class UpstreamState {
  mode: UpstreamMode = 'normal';
  pushes: ReceivedPush[] = [];
  kpResponseCount = 0;
  private kpValues?: readonly number[];
  private readonly injectedSeries = new Map<number, number>();

  /** @param recordedBins A recorded forecast to serve instead of the sample. */
  constructor(private readonly recordedBins?: readonly KpForecastBin[]) {}

  getKpSeries(nowMs: number): KpSeries {
    const baseSeries =
      this.recordedBins && !this.kpValues
        ? shiftRecordedBins(this.recordedBins, nowMs)
        : createKpSeries(nowMs, this.kpValues);
    return new Map([...baseSeries, ...this.injectedSeries]);
  }

  /** Sets one future bin to `kp` and returns the bin's start time. */
  injectPredictedKp(kp: number, nowMs: number): number {
    const binStartUtc = getBinStart(nowMs) + INJECTION_LEAD_MS;
    this.injectedSeries.set(binStartUtc, kp);
    return binStartUtc;
  }

  /** Replaces the whole forecast. Without `kpValues`, restores the sample or the recording. */
  setKpValues(kpValues?: readonly number[]): void {
    this.kpValues = kpValues;
    this.injectedSeries.clear();
  }

  reset(): void {
    this.mode = 'normal';
    this.pushes = [];
    this.setKpValues();
  }
}
