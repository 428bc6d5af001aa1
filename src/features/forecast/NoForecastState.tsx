import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';
import { selectIsOffline } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { useTheme } from '@/theme/ThemeContext';

import { useRetryAction } from './useRetryAction';

/** Shown until the first Kp values arrive. */
export function NoForecastState() {
  const { colors } = useTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const retryAction = useRetryAction();

  if (!isOffline) {
    return (
      <MessageState
        picture={<ActivityIndicator size="large" color={colors.accent} />}
        title="Loading forecast"
        message="Getting the next three days from NOAA’s Space Weather Prediction Center."
      />
    );
  }
  return (
    <MessageState
      picture="cloud-offline-outline"
      title="Connect to load forecast"
      message="The space weather forecast could not be reached. Once loaded, it stays available offline."
    >
      <Button icon="refresh" {...retryAction} />
    </MessageState>
  );
}
