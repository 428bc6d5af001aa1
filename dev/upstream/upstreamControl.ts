import axios from 'axios';

import type { UpstreamMode } from './UpstreamState';
import type { UpstreamStatus } from './controlRoutes';

export type UpstreamControl = ReturnType<typeof createUpstreamControl>;

/** A client for the control routes of the stand-in upstream at `upstreamUrl`. */
export function createUpstreamControl(upstreamUrl: string) {
  const client = axios.create({ baseURL: `${upstreamUrl}/control`, proxy: false });
  const getStatus = async () => (await client.get<UpstreamStatus>('/state')).data;

  return {
    getStatus,
    listPushes: async () => (await getStatus()).pushes,

    /** Sets one bin within the alert window to `kp`, and returns the bin's start time. */
    async injectPredictedKp(kp: number): Promise<number> {
      const response = await client.put<{ binStartUtc: number }>('/predicted-kp', { kp });
      return response.data.binStartUtc;
    },

    /** Replaces the forecast with one bin for each of `kpValues`, starting at the current bin. */
    async setKpValues(kpValues: readonly number[]): Promise<void> {
      await client.put('/kp-values', kpValues);
    },

    async setMode(mode: UpstreamMode): Promise<void> {
      await client.put('/mode', { mode });
    },

    /** Restores the initial forecast and mode, and clears the received pushes. */
    async resetState(): Promise<void> {
      await client.delete('/state');
    },
  };
}
