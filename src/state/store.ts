import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { alertsSlice } from './alerts';
import { createAlertsMiddleware } from './alertsSync';
import { clockSlice } from './clock';
import { forecastSlice } from './forecast';
import { locationSlice } from './location';
import { noticeSlice } from './notice';
import { satellitesSlice } from './satellites';
import { settingsSlice } from './settings';
import { stationsSlice } from './stations';
import { storageFaultsSlice } from './storageFaults';

export const rootReducer = combineSlices(
  alertsSlice,
  clockSlice,
  forecastSlice,
  locationSlice,
  noticeSlice,
  satellitesSlice,
  settingsSlice,
  stationsSlice,
  storageFaultsSlice,
);

export function createStore(services: Services, preloadedState: RootState) {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every cached bin and element set on each action.
        immutableCheck: false,
        serializableCheck: { ignoreState: true },
      }).prepend(createAlertsMiddleware()),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
