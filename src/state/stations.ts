import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  hasCapacityFor,
  MAX_STATION_COUNT,
  type Station,
  type StationInput,
} from '@/domain/stations/station';
import { createUniqueName } from '@/domain/stations/stationName';

import { showNotice } from './notice';
import { updateSettings } from './settings';
import type { AppThunk } from './store';

interface StationsState {
  /** Ordered by `sortIndex`. */
  saved: Station[];
  /** Deletions that can still be undone, oldest first. No other station takes their `sortIndex`. */
  deleted: Station[];
}

const initialState: StationsState = { saved: [], deleted: [] };

function omitStation(stations: Station[], id: string): Station[] {
  return stations.filter((station) => station.id !== id);
}

export const stationsSlice = createSlice({
  name: 'stations',
  initialState,
  reducers: {
    upsertStation(state, { payload: station }: PayloadAction<Station>) {
      state.deleted = omitStation(state.deleted, station.id);
      state.saved = [...omitStation(state.saved, station.id), station];
      state.saved.sort((a, b) => a.sortIndex - b.sortIndex);
    },
    moveStation({ saved }, { payload }: PayloadAction<{ id: string; toIndex: number }>) {
      const fromIndex = saved.findIndex((station) => station.id === payload.id);
      if (fromIndex === -1 || fromIndex === payload.toIndex) return;
      const sortIndexes = saved.map((station) => station.sortIndex);
      saved.splice(payload.toIndex, 0, ...saved.splice(fromIndex, 1));
      saved.forEach((station, index) => {
        station.sortIndex = sortIndexes[index];
      });
    },
    deleteStation(state, { payload: id }: PayloadAction<string>) {
      state.deleted.push(...state.saved.filter((station) => station.id === id));
      state.saved = omitStation(state.saved, id);
    },
    finalizeDeletion(state, { payload: id }: PayloadAction<string>) {
      state.deleted = omitStation(state.deleted, id);
    },
  },
  selectors: {
    selectStations: (state) => state.saved,
    selectDeletedStations: (state) => state.deleted,
  },
});

const { upsertStation } = stationsSlice.actions;
export const { moveStation, deleteStation, finalizeDeletion } = stationsSlice.actions;
export const { selectStations, selectDeletedStations } = stationsSlice.selectors;

/** Adds or updates the station `input.id`. A new station becomes the observer. */
export function saveStation(input: StationInput): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { saved, deleted } = getState().stations;
    if (!hasCapacityFor(saved, input.id)) {
      dispatch(showLimitNotice(input.name));
      return;
    }
    const existing = saved.find((station) => station.id === input.id);
    const sortIndexes = [...saved, ...deleted].map((station) => station.sortIndex);
    const nowMs = clock.getTimeMs();
    dispatch(
      upsertStation({
        ...input,
        sortIndex: existing?.sortIndex ?? Math.max(-1, ...sortIndexes) + 1,
        createdAt: existing?.createdAt ?? nowMs,
        updatedAt: nowMs,
      }),
    );
    if (!existing) dispatch(updateSettings({ selectedStationId: input.id }));
    if (input.notify) dispatch(updateSettings({ alertsEnabled: true }));
  };
}

/** Undoes the deletion of `station`, under another name when its own has been reused. */
export function restoreStation(station: Station): AppThunk {
  return (dispatch, getState) => {
    const others = omitStation(selectStations(getState()), station.id);
    if (!hasCapacityFor(others, station.id)) {
      dispatch(showLimitNotice(station.name));
      return;
    }
    const otherNames = others.map((other) => other.name);
    const name = createUniqueName(station.name, otherNames);
    dispatch(upsertStation({ ...station, name }));
    if (name !== station.name) {
      dispatch(showNotice(`Restored as “${name}”, because another station now has its name.`));
    }
  };
}

function showLimitNotice(stationName: string) {
  return showNotice(
    `No room for “${stationName}”: you already have ${MAX_STATION_COUNT} stations.`,
  );
}
