import { parseKpForecast } from '@/domain/forecast/parseKpForecast';
import { parseOutlook } from '@/domain/forecast/parseOutlook';
import { parseSolarWind } from '@/domain/forecast/parseSolarWind';
import {
  createKpForecastResponse,
  createOutlookResponse,
  createSolarWindResponse,
} from '@dev/upstream/noaaResponses';

/** Passes the stand-in upstream's responses through the production parsers, without HTTP. */
export class FakeForecastClient {
  isOffline = false;

  /** `kpValues` start at the current bin and default to the sample storm. */
  constructor(public kpValues?: number[]) {}

  fetchKpForecast = jest.fn(() => this.fetchProduct(createKpForecastResponse, parseKpForecast));
  fetchOutlook = jest.fn(() => this.fetchProduct(createOutlookResponse, parseOutlook));
  fetchSolarWind = jest.fn(() => this.fetchProduct(createSolarWindResponse, parseSolarWind));

  private async fetchProduct(createResponse, parseResponse) {
    if (this.isOffline) throw new Error('Network Error');
    return parseResponse(createResponse(Date.now(), this.kpValues), Date.now());
  }
}
