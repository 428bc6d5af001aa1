import { getStormLevel, KP_BIN_MS } from '@/domain/forecast/kp';
import { MINUTE_MS } from '@/domain/time/duration';

import { createKpSeries, getBinStart, type KpSeries } from './kpSeries';
import { formatOutlook } from './outlookBulletin';

const SOLAR_WIND_ROW_COUNT = 60;

/** NOAA's Kp forecast with one bin for each of `kpValues`, the first of which contains `nowMs`. */
export function createKpForecastResponse(nowMs: number, kpValues?: readonly number[]): string {
  return formatKpForecast(createKpSeries(nowMs, kpValues), nowMs);
}

/** NOAA's 3-day bulletin, agreeing with `createKpForecastResponse` for the same arguments. */
export function createOutlookResponse(nowMs: number, kpValues?: readonly number[]): string {
  return formatOutlook(createKpSeries(nowMs, kpValues), nowMs);
}

/** An hour of NOAA's solar wind. The last row has Bz −6.4 nT, 548 km/s and 7.2 protons per cm³. */
export function createSolarWindResponse(nowMs: number): string {
  const lastRowMs = nowMs - (nowMs % MINUTE_MS);
  const rows = Array.from({ length: SOLAR_WIND_ROW_COUNT }, (_, index) => {
    const ageMinutes = SOLAR_WIND_ROW_COUNT - 1 - index;
    const variation = Math.sin(ageMinutes / 7);
    const values = [548 - 12 * variation, 7.2 + 0.8 * variation, -6.4 + 2 * variation];
    return [
      `${formatTimeTag(lastRowMs - ageMinutes * MINUTE_MS)}Z`,
      ...values.map((value) => Number(value.toFixed(2))),
    ];
  });
  return JSON.stringify([['time_tag', 'speed', 'density', 'bz'], ...rows]);
}

export function formatKpForecast(series: KpSeries, nowMs: number): string {
  const rows = [...series]
    .sort(([firstStartMs], [secondStartMs]) => firstStartMs - secondStartMs)
    .map(([startMs, kp]) => ({
      time_tag: formatTimeTag(startMs),
      kp,
      observed: getBinKind(startMs, nowMs),
      noaa_scale: getStormLevel(kp) > 0 ? `G${getStormLevel(kp)}` : null,
    }));
  return JSON.stringify(rows);
}

function getBinKind(startMs: number, nowMs: number) {
  if (startMs + KP_BIN_MS <= nowMs) return 'observed';
  return startMs === getBinStart(nowMs) ? 'estimated' : 'predicted';
}

function formatTimeTag(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('.000Z', '');
}
