import { Hono } from 'hono';
import { z } from 'zod';

import { kpForecastBinSchema } from '@/domain/forecast/types';
import type { Clock } from '@/services/clock';

import { upstreamModeSchema, type UpstreamState } from './UpstreamState';

export type UpstreamStatus = Pick<UpstreamState, 'mode' | 'pushes' | 'kpResponseCount'>;

const kpSchema = kpForecastBinSchema.shape.kp;

/** The routes behind `createUpstreamControl`. None is a POST, which any web page could send. */
export function createControlRoutes(state: UpstreamState, clock: Clock) {
  return new Hono()
    .get('/state', (context) => {
      const { mode, pushes, kpResponseCount } = state;
      return context.json({ mode, pushes, kpResponseCount } satisfies UpstreamStatus);
    })
    .delete('/state', (context) => {
      state.reset();
      return context.body(null, 204);
    })
    .put('/mode', async (context) => {
      state.mode = z.object({ mode: upstreamModeSchema }).parse(await context.req.json()).mode;
      return context.body(null, 204);
    })
    .put('/kp-values', async (context) => {
      state.setKpValues(z.array(kpSchema).parse(await context.req.json()));
      return context.body(null, 204);
    })
    .put('/predicted-kp', async (context) => {
      const { kp } = z.object({ kp: kpSchema }).parse(await context.req.json());
      return context.json({ binStartUtc: state.injectPredictedKp(kp, clock.getTimeMs()) });
    });
}
