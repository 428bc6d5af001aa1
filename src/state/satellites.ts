import { createSelector, createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';

import { createSatellites } from '@/domain/satellites/satellite';
import type { SatelliteTle } from '@/domain/satellites/tle';
import { DAY_MS } from '@/domain/time/duration';

import { selectCoarseNowMs } from './clock';
import { showNotice } from './notice';
import type { AppThunk } from './store';

interface SatellitesState {
  tles: SatelliteTle[];
  isRefreshing: boolean;
}

const initialState: SatellitesState = { tles: [], isRefreshing: false };

export const satellitesSlice = createSlice({
  name: 'satellites',
  initialState,
  reducers: {
    startRefresh(state) {
      state.isRefreshing = true;
    },
    storeTles: (_state, action: PayloadAction<SatelliteTle[]>) => ({
      tles: action.payload,
      isRefreshing: false,
    }),
    recordFailure(state) {
      state.isRefreshing = false;
    },
  },
  selectors: {
    selectTles: (state) => state.tles,
    selectIsRefreshingTles: (state) => state.isRefreshing,
  },
});

export const { selectTles, selectIsRefreshingTles } = satellitesSlice.selectors;

export const selectSatellites = createSelector(
  [selectTles, selectCoarseNowMs],
  createSatellites,
  // The default memoizer retains a result for every primitive argument that it has seen.
  { memoize: lruMemoize },
);

/** A failure keeps the cached element sets. */
function refreshTles(onFailure?: () => void): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tleClient }) => {
    if (selectIsRefreshingTles(getState())) return;
    const { actions } = satellitesSlice;
    dispatch(actions.startRefresh());
    try {
      dispatch(actions.storeTles(await tleClient.fetchTles()));
    } catch {
      dispatch(actions.recordFailure());
      onFailure?.();
    }
  };
}

/** For a user's request, so a failure is reported. */
export function retryTles(): AppThunk<Promise<void>> {
  const notice = showNotice('Could not load the satellites. Check your connection and try again.');
  return (dispatch) => dispatch(refreshTles(() => dispatch(notice)));
}

/** A `fetchedAt` in the future means that the clock was set back, so the age is unknown. */
export function refreshTlesIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const ageMs = clock.getTimeMs() - (selectTles(getState()).at(0)?.fetchedAt ?? -Infinity);
    if (ageMs < 0 || ageMs >= DAY_MS) await dispatch(refreshTles());
  };
}
