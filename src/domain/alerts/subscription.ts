import type { GeoPosition } from '../geo/position';
import type { Settings, StormThreshold } from '../settings/settings';
import type { Station } from '../stations/station';

/** What the server should hold for this device. */
export interface AlertSubscription {
  threshold: StormThreshold;
  /** In list order, because the first station sets the quiet hours. */
  stations: GeoPosition[];
}

/** 0.1° is about 11 km: enough to tell night from day, too coarse to identify a home. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

/** Returns null when the device should not be registered. */
export function getAlertSubscription(
  { alertsEnabled, stormThreshold }: Pick<Settings, 'alertsEnabled' | 'stormThreshold'>,
  stations: readonly Station[],
): AlertSubscription | null {
  const notifyingStations = stations.filter((station) => station.notify);
  const areAllStationsMuted = stations.length > 0 && notifyingStations.length === 0;
  if (!alertsEnabled || areAllStationsMuted) return null;
  return {
    threshold: stormThreshold,
    stations: notifyingStations.map(({ lat, lon }) => ({
      lat: roundCoordinate(lat),
      lon: roundCoordinate(lon),
    })),
  };
}
