import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { GeoPosition } from '@/domain/geo/position';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';

import { TimeoutError, waitWithTimeout } from './waitWithTimeout';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;
/**
 * By default Android uses only network positioning, which fails away from cell towers, and shows a
 * dialog when that is turned off. iOS falls back to GPS by itself.
 */
const FIX_OPTIONS = Platform.select({
  android: { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false },
});

export type LocationFailure = 'denied' | 'disabled' | 'timedOut' | 'unavailable';
export type LocationResult =
  { status: 'located'; position: GeoPosition } | { status: LocationFailure };

export interface Locator {
  /** Never shows a system prompt. */
  canLocateSilently: () => Promise<boolean>;
  /** Asks for permission unless it is granted. Never rejects. */
  requestPosition: () => Promise<LocationResult>;
}

/**
 * Android opens its permission activity even for a held permission, and offers an approximate one
 * for upgrade. The app then returns to the foreground, which would start the next request.
 */
async function obtainPermission(): Promise<boolean> {
  return (await hasPermission()) || (await Location.requestForegroundPermissionsAsync()).granted;
}

async function hasPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

async function readPosition(): Promise<LocationResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };
  if (!(await obtainPermission())) return { status: 'denied' };
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
    (await waitWithTimeout(Location.getCurrentPositionAsync(FIX_OPTIONS), FIX_TIMEOUT_MS));
  return { status: 'located', position: { lat: coords.latitude, lon: coords.longitude } };
}

export const deviceLocator: Locator = {
  canLocateSilently: async () => (await hasPermission()) && Location.hasServicesEnabledAsync(),

  requestPosition: () =>
    readPosition().catch((error: unknown) => ({
      status: error instanceof TimeoutError ? 'timedOut' : 'unavailable',
    })),
};
