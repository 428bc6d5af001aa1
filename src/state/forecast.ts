import {
  createSelector,
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { fillMissingBins, mergeBins } from '@/domain/forecast/mergeBins';
import type { KpForecastBin, SolarWind, SpaceWeatherOutlook } from '@/domain/forecast/types';
import { HOUR_MS } from '@/domain/time/duration';

import { selectNowMs, syncClock } from './clock';
import type { AppThunk, RootState } from './store';

const STALE_AFTER_MS = 3 * HOUR_MS;

interface ForecastCache {
  bins: KpForecastBin[];
  /** The outlook's Kp table, which fills gaps in `bins`. */
  outlookBins: KpForecastBin[];
  outlook: SpaceWeatherOutlook | null;
  solarWind: SolarWind | null;
}

interface ForecastState {
  cache: ForecastCache;
  isRefreshing: boolean;
  /** True when a refresh was requested during the current one. */
  isRetryQueued: boolean;
  /** True when the last request for the Kp forecast failed, for any reason. */
  isOffline: boolean;
}

const initialState: ForecastState = {
  cache: { bins: [], outlookBins: [], outlook: null, solarWind: null },
  isRefreshing: false,
  isRetryQueued: false,
  isOffline: false,
};

export const forecastSlice = createSlice({
  name: 'forecast',
  initialState,
  reducers: {
    startRefresh(state) {
      state.isRefreshing = true;
      state.isRetryQueued = false;
    },
    queueRetry(state) {
      state.isRetryQueued = true;
    },
    finishRefresh(state) {
      state.isRefreshing = false;
    },
    storeKpForecast(state, action: PayloadAction<KpForecastBin[]>) {
      // Staleness counts from the last successful fetch, also for a bin that the response omits.
      const [{ fetchedAt }] = action.payload;
      state.cache.bins = mergeBins(state.cache.bins, action.payload).map((bin) => ({
        ...bin,
        fetchedAt,
      }));
      state.isOffline = false;
    },
    recordKpFailure(state) {
      state.isOffline = true;
    },
    storeOutlook(
      { cache },
      action: PayloadAction<{ outlook: SpaceWeatherOutlook; bins: KpForecastBin[] }>,
    ) {
      cache.outlook = action.payload.outlook;
      cache.outlookBins = mergeBins(cache.outlookBins, action.payload.bins);
    },
    storeSolarWind({ cache }, action: PayloadAction<SolarWind>) {
      cache.solarWind = action.payload;
    },
  },
  selectors: {
    selectKpBins: createSelector(
      [
        (state: ForecastState) => state.cache.bins,
        (state: ForecastState) => state.cache.outlookBins,
      ],
      fillMissingBins,
    ),
    selectOutlook: (state) => state.cache.outlook,
    selectSolarWind: (state) => state.cache.solarWind,
    selectIsRefreshing: (state) => state.isRefreshing,
    selectIsOffline: (state) => state.isOffline,
    /** When the displayed Kp values were last fetched; null before the first fetch. */
    selectFetchedAt: ({ cache }) => (cache.bins.at(-1) ?? cache.outlook)?.fetchedAt ?? null,
  },
});

export const {
  selectKpBins,
  selectOutlook,
  selectSolarWind,
  selectIsRefreshing,
  selectIsOffline,
  selectFetchedAt,
} = forecastSlice.selectors;

/** A `fetchedAt` in the future means that the clock was set back, so the age is unknown. */
export function selectIsStale(state: RootState): boolean {
  const fetchedAt = selectFetchedAt(state);
  if (fetchedAt === null) return false;
  const ageMs = selectNowMs(state) - fetchedAt;
  return ageMs < 0 || ageMs > STALE_AFTER_MS;
}

/**
 * Fetches the three products independently. A product that fails keeps its cached value. A call
 * during a refresh repeats it if it ends offline or stale, as one suspended in the background does.
 */
export function refreshForecast(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { forecastClient }) => {
    const { actions } = forecastSlice;
    if (selectIsRefreshing(getState())) {
      dispatch(actions.queueRetry());
      return;
    }

    // The clock goes first, or the new `fetchedAt` would lie in the future until its next tick.
    const dispatchResult = (action: UnknownAction) => {
      dispatch(syncClock());
      dispatch(action);
    };

    dispatch(actions.startRefresh());
    await Promise.allSettled([
      forecastClient
        .fetchKpForecast()
        .then(actions.storeKpForecast, () => actions.recordKpFailure())
        .then(dispatchResult),
      forecastClient.fetchOutlook().then(actions.storeOutlook).then(dispatchResult),
      forecastClient.fetchSolarWind().then(actions.storeSolarWind).then(dispatchResult),
    ]);
    dispatch(actions.finishRefresh());

    const { isOffline, isRetryQueued } = getState().forecast;
    if (isRetryQueued && (isOffline || selectIsStale(getState())))
      await dispatch(refreshForecast());
  };
}
