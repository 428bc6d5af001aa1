import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { refreshForecast } from '@/state/forecast';
import { useAppDispatch } from '@/state/hooks';
import { useTheme } from '@/theme/ThemeContext';

/** Only a pull shows the spinner: on iOS it shifts the content, which a timed refresh must not. */
export function usePullToRefresh(): RefreshControlProps {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [isPulled, setIsPulled] = useState(false);
  return {
    refreshing: isPulled,
    onRefresh: () => {
      setIsPulled(true);
      void dispatch(refreshForecast()).then(() => setIsPulled(false));
    },
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.surfaceRaised,
  };
}
