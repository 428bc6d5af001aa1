import { KP_BIN_MS } from '@/domain/forecast/kp';
import type { Station } from '@/domain/stations/station';

/** A dark winter evening in northern Europe, at the start of a Kp bin. */
export const NOW_MS = Date.parse('2027-01-10T18:00:00Z');

export const TROMSO = { name: 'Tromsø', lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
export const LONGYEARBYEN = {
  name: 'Longyearbyen',
  lat: 78.22,
  lon: 15.65,
  timeZone: 'Arctic/Longyearbyen',
};
export const EDINBURGH = { name: 'Edinburgh', lat: 55.95, lon: -3.19, timeZone: 'Europe/London' };
export const FAIRBANKS = {
  name: 'Fairbanks',
  lat: 64.84,
  lon: -147.72,
  timeZone: 'America/Anchorage',
};
export const HOBART = { name: 'Hobart', lat: -42.88, lon: 147.33, timeZone: 'Australia/Hobart' };

/** Adjacent bins with the given Kp values, the first starting at `startMs`. */
export function createBins(kpValues: number[], startMs = NOW_MS, fetchedAt = startMs) {
  return kpValues.map((kp, index) => ({
    startUtc: startMs + index * KP_BIN_MS,
    endUtc: startMs + (index + 1) * KP_BIN_MS,
    kp,
    kind: 'predicted',
    fetchedAt,
  }));
}

/** Stored stations for the given locations, with the IDs "station-0", "station-1", ... */
export function createStations(...locations: Partial<Station>[]) {
  return locations.map((location, index) => ({
    id: `station-${index}`,
    notify: false,
    sortIndex: index,
    createdAt: NOW_MS,
    updatedAt: NOW_MS,
    ...location,
  }));
}
