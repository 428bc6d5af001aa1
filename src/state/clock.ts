import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from './store';

interface ClockState {
  nowMs: number;
  deviceTimeZone: string;
}

const initialState: ClockState = { nowMs: 0, deviceTimeZone: 'UTC' };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    setClock: (_state, action: PayloadAction<ClockState>) => action.payload,
  },
  selectors: {
    /** The current time, updated twice a minute and on each return to the foreground. */
    selectNowMs: (state) => state.nowMs,
    selectCurrentYear: (state) => new Date(state.nowMs).getUTCFullYear(),
    selectDeviceTimeZone: (state) => state.deviceTimeZone,
  },
});

export const { selectNowMs, selectCurrentYear, selectDeviceTimeZone } = clockSlice.selectors;

export function syncClock(): AppThunk {
  return (dispatch, _getState, { clock, locale }) => {
    const state = { nowMs: clock.getTimeMs(), deviceTimeZone: locale.getTimeZone() };
    dispatch(clockSlice.actions.setClock(state));
  };
}
