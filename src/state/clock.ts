import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MINUTE_MS } from '@/domain/time/duration';

import type { AppThunk } from './store';

const COARSE_STEP_MS = 5 * MINUTE_MS;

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
    /** The current time rounded down to 5 minutes, for work that is too heavy for each tick. */
    selectCoarseNowMs: (state) => state.nowMs - (state.nowMs % COARSE_STEP_MS),
    selectCurrentYear: (state) => new Date(state.nowMs).getUTCFullYear(),
    selectDeviceTimeZone: (state) => state.deviceTimeZone,
  },
});

export const { selectNowMs, selectCoarseNowMs, selectCurrentYear, selectDeviceTimeZone } =
  clockSlice.selectors;

export function syncClock(): AppThunk {
  return (dispatch, _getState, { clock, locale }) => {
    const state = { nowMs: clock.getTimeMs(), deviceTimeZone: locale.getTimeZone() };
    dispatch(clockSlice.actions.setClock(state));
  };
}
