import { type Context, Hono } from 'hono';
import { cors } from 'hono/cors';
import { setTimeout as delay } from 'node:timers/promises';

import type { Clock } from '@/services/clock';
import { NOAA_PRODUCT_PATHS } from '@/services/http/forecastClient';
import { REQUEST_TIMEOUT_MS } from '@/services/http/sendRequest';

import type { UpstreamState } from './UpstreamState';
import { createElementSetsResponse } from './celestrakResponses';
import { createSolarWindResponse, formatKpForecast } from './noaaResponses';
import { formatOutlook } from './outlookBulletin';

const SLOW_RESPONSE_DELAY_MS = 1.5 * REQUEST_TIMEOUT_MS;

/** The routes of NOAA and CelesTrak. Like NOAA's, they allow any origin. */
export function createDataRoutes(state: UpstreamState, clock: Clock) {
  const routes = new Hono();

  function addRoute(path: string, createBody: (nowMs: number, context: Context) => string) {
    routes.use(path, cors()).get(path, async (context) => {
      if (state.mode === 'failing') return context.html('<h1>Service Unavailable</h1>', 503);
      if (state.mode === 'slow') await delay(SLOW_RESPONSE_DELAY_MS, null, { ref: false });
      const contentType = path.endsWith('.txt') ? 'text/plain' : 'application/json';
      return context.body(createBody(clock.getTimeMs(), context), 200, {
        'Content-Type': contentType,
      });
    });
  }

  addRoute(NOAA_PRODUCT_PATHS.kpForecast, (nowMs) => {
    state.kpResponseCount += 1;
    return formatKpForecast(state.getKpSeries(nowMs), nowMs);
  });
  addRoute(NOAA_PRODUCT_PATHS.outlook, (nowMs) => formatOutlook(state.getKpSeries(nowMs), nowMs));
  addRoute(NOAA_PRODUCT_PATHS.solarWind, createSolarWindResponse);
  addRoute('/NORAD/elements/gp.php', (nowMs, context) =>
    createElementSetsResponse(nowMs, context.req.query('GROUP') ?? ''),
  );
  return routes;
}
