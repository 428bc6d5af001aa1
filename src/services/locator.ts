import * as Location from 'expo-location';

import type { GeoPosition } from '@/domain/geo/position';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';

import { TimeoutError, waitWithTimeout } from './waitWithTimeout';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

export type LocationFailure = 'denied' | 'disabled' | 'timedOut' | 'unavailable';
export type LocationResult =
  { status: 'located'; position: GeoPosition } | { status: LocationFailure };

export interface Locator {
  /** Never shows a system prompt. */
  canLocateSilently: () => Promise<boolean>;
  /** Asks for permission when it is undetermined. Never rejects. */
  requestPosition: () => Promise<LocationResult>;
}

async function readPosition(): Promise<LocationResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return { status: 'denied' };
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
    (await waitWithTimeout(Location.getCurrentPositionAsync(), FIX_TIMEOUT_MS));
  return { status: 'located', position: { lat: coords.latitude, lon: coords.longitude } };
}

export const deviceLocator: Locator = {
  canLocateSilently: async () =>
    (await Location.getForegroundPermissionsAsync()).granted && Location.hasServicesEnabledAsync(),

  requestPosition: () =>
    readPosition().catch((error: unknown) => ({
      status: error instanceof TimeoutError ? 'timedOut' : 'unavailable',
    })),
};
