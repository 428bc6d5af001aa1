import { createSlice } from '@reduxjs/toolkit';

import type { Station } from '@/domain/stations/station';

interface StationsState {
  /** Ordered by `sortIndex`. */
  saved: Station[];
}

const initialState: StationsState = { saved: [] };

export const stationsSlice = createSlice({
  name: 'stations',
  initialState,
  reducers: {},
  selectors: { selectStations: (state) => state.saved },
});

export const { selectStations } = stationsSlice.selectors;
