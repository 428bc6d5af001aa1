import { parseKpForecast } from '@/domain/forecast/parseKpForecast';
import { type ParsedOutlook, parseOutlook } from '@/domain/forecast/parseOutlook';
import { parseSolarWind } from '@/domain/forecast/parseSolarWind';
import type { KpForecastBin, SolarWind } from '@/domain/forecast/types';

import { sendRequest } from './sendRequest';

/** Each method rejects when its request fails or the response is not the expected product. */
export interface ForecastClient {
  fetchKpForecast(): Promise<KpForecastBin[]>;
  fetchOutlook(): Promise<ParsedOutlook>;
  fetchSolarWind(): Promise<SolarWind>;
}

export const NOAA_PRODUCT_PATHS = {
  kpForecast: '/products/noaa-planetary-k-index-forecast.json',
  outlook: '/text/3-day-forecast.txt',
  solarWind: '/products/geospace/propagated-solar-wind-1-hour.json',
};

/** A client for NOAA's Space Weather Prediction Center at `baseUrl`. */
export function createForecastClient(baseUrl: string, getTimeMs: () => number): ForecastClient {
  async function fetchProduct<Product>(
    path: string,
    parseProduct: (responseText: string, fetchedAt: number) => Product,
  ): Promise<Product> {
    const request = { baseURL: baseUrl, url: path };
    const response = await sendRequest(request);
    try {
      return parseProduct(response.data, getTimeMs());
    } catch {
      // NOAA rewrites its files in place, so a response can be truncated or mix two versions.
      const retryResponse = await sendRequest(request);
      return parseProduct(retryResponse.data, getTimeMs());
    }
  }

  return {
    fetchKpForecast: () => fetchProduct(NOAA_PRODUCT_PATHS.kpForecast, parseKpForecast),
    fetchOutlook: () => fetchProduct(NOAA_PRODUCT_PATHS.outlook, parseOutlook),
    fetchSolarWind: () => fetchProduct(NOAA_PRODUCT_PATHS.solarWind, parseSolarWind),
  };
}
