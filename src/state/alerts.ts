import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getAlertSubscription } from '@/domain/alerts/subscription';
import type { NotificationPermission } from '@/services/notifications';
import type { AlertFailure } from '@/services/sendAlertSubscription';

import { SETTINGS_KEY, STATIONS_KEY } from './persistence/documents';
import { selectSettings } from './settings';
import { selectStations } from './stations';
import type { RootState } from './store';

export type AlertStatus = 'off' | 'pending' | 'unconfirmed' | 'muted' | 'blocked' | 'active';

interface AlertsState {
  /** Null until the system has been queried. */
  permission: NotificationPermission | null;
  /** Whether the server holds the current subscription. It is "unknown" at launch. */
  serverState: 'unknown' | 'outdated' | 'current';
  /** Why the last request failed. */
  failure: AlertFailure | null;
  isSyncing: boolean;
  isSyncQueued: boolean;
  /** True while the alert banners are on screen, where a notice would repeat them. */
  areBannersVisible: boolean;
}

const initialState: AlertsState = {
  permission: null,
  serverState: 'unknown',
  failure: null,
  isSyncing: false,
  isSyncQueued: false,
  areBannersVisible: false,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    setPermission(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    setBannersVisible(state, action: PayloadAction<boolean>) {
      state.areBannersVisible = action.payload;
    },
    recordSubscriptionChange(state) {
      state.serverState = 'outdated';
    },
    queueSync(state) {
      state.isSyncQueued = true;
    },
    startSync(state) {
      state.isSyncQueued = false;
      state.isSyncing = true;
    },
    finishSync(state, action: PayloadAction<AlertFailure | null>) {
      state.isSyncing = false;
      // The queued request supersedes this result.
      if (state.isSyncQueued) return;
      state.failure = action.payload;
      if (action.payload === null) state.serverState = 'current';
    },
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectAlertFailure: (state) => state.failure,
    selectIsSyncingAlerts: (state) => state.isSyncing,
  },
});

export const { setBannersVisible } = alertsSlice.actions;
export const { selectNotificationPermission, selectAlertFailure, selectIsSyncingAlerts } =
  alertsSlice.selectors;

export const selectAlertSubscription = createSelector(
  [selectSettings, selectStations],
  getAlertSubscription,
);

/**
 * True while the subscription derives from defaults that replace an unreadable document. Sending it
 * would overwrite the user's registration, so that waits until the user changes the subscription.
 */
export function selectIsSyncSuspended({ alerts, storageFaults }: RootState): boolean {
  const hasReadFault = [SETTINGS_KEY, STATIONS_KEY].some((key) => key in storageFaults.readFaults);
  return hasReadFault && alerts.serverState === 'unknown';
}

/** True when the switch is on but every station has its alerts off. */
export function selectAreAlertsMuted(state: RootState): boolean {
  return state.settings.alertsEnabled && selectAlertSubscription(state) === null;
}

/** True when the switch is on but the system would not show a push. */
export function selectAreAlertsBlocked({ settings, alerts }: RootState): boolean {
  return settings.alertsEnabled && alerts.permission !== null && alerts.permission !== 'granted';
}

export function selectAlertStatus(state: RootState): AlertStatus {
  const { failure, serverState } = state.alerts;
  if (failure !== null || selectIsSyncSuspended(state)) return 'unconfirmed';
  if (serverState === 'outdated') return 'pending';
  if (!state.settings.alertsEnabled) return 'off';
  if (selectAreAlertsMuted(state)) return 'muted';
  if (selectAreAlertsBlocked(state)) return 'blocked';
  return serverState === 'current' ? 'active' : 'pending';
}
