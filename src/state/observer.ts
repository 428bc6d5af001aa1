import { createSelector } from '@reduxjs/toolkit';

import type { Observer } from '@/domain/stations/station';

import { selectDeviceTimeZone } from './clock';
import { selectDevicePosition } from './location';
import { selectStations } from './stations';
import type { RootState } from './store';

const selectDeviceObserver = createSelector(
  [selectDevicePosition, selectDeviceTimeZone],
  (position, timeZone): Observer | null =>
    position && { ...position, name: 'My location', timeZone },
);

/**
 * The selected station or the device's location. When that is unavailable (a deleted station, no
 * fix), another saved or located place stands in. Null means that the screen must ask for one.
 */
export function selectObserver(state: RootState): Observer | null {
  const { selectedStationId } = state.settings;
  const stations = selectStations(state);
  const deviceObserver = selectDeviceObserver(state);
  const selected =
    selectedStationId === null
      ? deviceObserver
      : stations.find((station) => station.id === selectedStationId);
  return selected ?? stations.at(0) ?? deviceObserver;
}
