import type { Clock } from './clock';
import { createForecastClient } from './http/forecastClient';
import { createPlaceSearch } from './http/placeSearch';
import { createPushGateway } from './http/pushGateway';
import { createTleClient } from './http/tleClient';
import type { HttpServices } from './services';

export const NOAA_URL = 'https://services.swpc.noaa.gov';

export function createHttpServices(noaaUrl: string, serverUrl: string, clock: Clock): HttpServices {
  return {
    forecastClient: createForecastClient(noaaUrl, clock.getTimeMs),
    placeSearch: createPlaceSearch(serverUrl),
    pushGateway: createPushGateway(serverUrl),
    tleClient: createTleClient(serverUrl, clock.getTimeMs),
  };
}
