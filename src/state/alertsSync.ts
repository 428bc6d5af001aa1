import { createListenerMiddleware, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import { sendAlertSubscription } from '@/services/sendAlertSubscription';
import type { Services } from '@/services/services';

import {
  alertsSlice,
  selectAlertSubscription,
  selectAreAlertsBlocked,
  selectIsSyncSuspended,
} from './alerts';
import { showNotice } from './notice';
import { clearReadFault } from './storageFaults';
import type { AppThunk, RootState } from './store';

const { actions } = alertsSlice;

/** Sends the current subscription. Calls during a request share one more request after it. */
export function syncAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    if (selectIsSyncSuspended(getState())) return;
    dispatch(actions.queueSync());
    if (getState().alerts.isSyncing) return;
    const hadFailed = getState().alerts.failure !== null;
    while (getState().alerts.isSyncQueued) {
      dispatch(actions.startSync());
      const failure = await sendAlertSubscription(services, selectAlertSubscription(getState()));
      dispatch(actions.finishSync(failure));
    }
    if (shouldReportFailure(getState(), hadFailed)) {
      dispatch(reportProblem('Could not update your storm alerts.'));
    }
  };
}

/** For each return to the foreground: the permission or the server's row may have changed. */
export function refreshAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    void dispatch(syncAlerts());
    dispatch(actions.setPermission(await notifications.getPermission()));
  };
}

/** May show the system's permission prompt, so dispatch it only on a user's request. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications }) => {
    // When the prompt fails, the system settings are the remaining way to grant the permission.
    const permission = await notifications.requestPermission().catch(() => 'denied' as const);
    dispatch(actions.setPermission(permission));
    if (selectAreAlertsBlocked(getState())) {
      dispatch(reportProblem('Storm alerts cannot appear until you allow notifications.'));
    }
  };
}

function reportProblem(message: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().alerts.areBannersVisible) return;
    dispatch(showNotice(`${message} Settings has the details.`));
  };
}

/**
 * An unconfirmed change is reported after each attempt. A routine repeat of a registration is
 * reported once, and that of an earlier opt-out, which fails at every offline launch, never.
 */
function shouldReportFailure(state: RootState, hadFailed: boolean): boolean {
  const { failure, serverState } = state.alerts;
  if (failure === null) return false;
  return serverState === 'outdated' || (!hadFailed && selectAlertSubscription(state) !== null);
}

function hasSubscriptionChanged(state: RootState, previousState: RootState): boolean {
  const previous = selectAlertSubscription(previousState);
  const current = selectAlertSubscription(state);
  return current !== previous && JSON.stringify(current) !== JSON.stringify(previous);
}

/** Reacts to changes of the settings and the stations, whichever screen makes them. */
export function createAlertsMiddleware() {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    ThunkDispatch<RootState, Services, UnknownAction>
  >();

  startListening({
    predicate: (_action, state, previousState) =>
      state.settings.alertsEnabled && !previousState.settings.alertsEnabled,
    effect: (_action, { dispatch }) => dispatch(requestNotificationPermission()),
  });
  startListening({
    predicate: (_action, state, previousState) => hasSubscriptionChanged(state, previousState),
    effect: (_action, { dispatch }) => {
      dispatch(actions.recordSubscriptionChange());
      return dispatch(syncAlerts());
    },
  });
  startListening({
    actionCreator: clearReadFault,
    effect: (_action, { dispatch }) => dispatch(syncAlerts()),
  });

  return middleware;
}
