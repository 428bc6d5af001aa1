import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GeoPosition } from '@/domain/geo/position';
import type { LocationResult } from '@/services/locator';

import type { AppThunk } from './store';

interface LocationState {
  /** The last fix. It is kept in memory only. */
  position: GeoPosition | null;
}

const initialState: LocationState = { position: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    setDevicePosition: (_state, action: PayloadAction<GeoPosition>) => ({
      position: action.payload,
    }),
  },
  selectors: { selectDevicePosition: (state) => state.position },
});

export const { selectDevicePosition } = locationSlice.selectors;

/** May show the system's permission prompt, so dispatch it only on a user's request. */
export function locateDevice(): AppThunk<Promise<LocationResult>> {
  return async (dispatch, _getState, { locator }) => {
    const result = await locator.requestPosition();
    if (result.status === 'located') {
      dispatch(locationSlice.actions.setDevicePosition(result.position));
    }
    return result;
  };
}

export function locateDeviceSilently(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { locator }) => {
    if (await locator.canLocateSilently()) await dispatch(locateDevice());
  };
}
