import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { Banner } from '@/components/Banner';
import type { AlertFailure } from '@/services/sendAlertSubscription';
import {
  selectAlertFailure,
  selectAlertSubscription,
  selectAreAlertsBlocked,
  selectIsSyncingAlerts,
  setBannersVisible,
} from '@/state/alerts';
import { syncAlerts } from '@/state/alertsSync';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { MutedStationsBanner } from './MutedStationsBanner';
import { usePermissionAction } from './usePermissionAction';

const FAILURE_CAUSES: Record<AlertFailure, string> = {
  unreachable: 'Could not reach the alert server. Check your connection.',
  refused: 'The alert server refused the request. Try again later.',
  noPushToken:
    'This phone could not connect to its push service. It needs a connection and, on Android, Google Play services.',
  noSecureStorage: 'Could not open this phone’s secure storage. Restarting the phone may help.',
};

/** One banner for each reason that alerts do not follow the settings. */
export function AlertBanners() {
  const dispatch = useAppDispatch();
  const permissionAction = usePermissionAction();
  const isBlocked = useAppSelector(selectAreAlertsBlocked);
  const failure = useAppSelector(selectAlertFailure);
  const isSyncing = useAppSelector(selectIsSyncingAlerts);
  const consequence = useAppSelector(selectAlertSubscription)
    ? 'Your settings are kept.'
    : 'Alerts you turned off recently may still arrive.';

  useFocusEffect(
    useCallback(() => {
      dispatch(setBannersVisible(true));
      return () => void dispatch(setBannersVisible(false));
    }, [dispatch]),
  );

  return (
    <>
      {isBlocked && (
        <Banner
          icon="notifications-off-outline"
          message="Notifications are off for Ovalis, so storm alerts cannot appear."
          action={permissionAction}
        />
      )}
      {failure && (
        <Banner
          icon="cloud-offline-outline"
          message={`${FAILURE_CAUSES[failure]} ${consequence}`}
          action={{ label: 'Retry', isBusy: isSyncing, onPress: () => void dispatch(syncAlerts()) }}
        />
      )}
      <MutedStationsBanner />
    </>
  );
}
