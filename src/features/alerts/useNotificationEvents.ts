import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { syncAlerts } from '@/state/alertsSync';
import { useAppDispatch } from '@/state/hooks';

/** Opens Forecast when an alert is tapped, and registers a rotated push token. */
export function useNotificationEvents(): void {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    const openForecast = () => navigation.navigate('Tabs', { screen: 'Forecast' }, { pop: true });
    return notifications.subscribeToTaps(openForecast);
  }, [navigation, notifications]);

  useEffect(
    () => notifications.subscribeToTokenRotation(() => void dispatch(syncAlerts())),
    [dispatch, notifications],
  );
}
