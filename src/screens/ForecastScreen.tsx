import { RefreshControl } from 'react-native';

import { ScreenBackground } from '@/components/ScreenBackground';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { WordmarkBar } from '@/components/WordmarkBar';
import { ForecastBadges } from '@/features/forecast/ForecastBadges';
import { ForecastCards } from '@/features/forecast/ForecastCards';
import { OfflineBanner } from '@/features/forecast/OfflineBanner';
import { useFetchTimeText } from '@/features/forecast/useFetchTimeText';
import { usePullToRefresh } from '@/features/forecast/usePullToRefresh';
import { ObserverChip } from '@/features/observer/ObserverChip';

export function ForecastScreen() {
  const fetchTimeText = useFetchTimeText();
  const refreshControlProps = usePullToRefresh();
  return (
    <ScreenBackground>
      <WordmarkBar>
        <ObserverChip />
      </WordmarkBar>
      <ScreenScrollView refreshControl={<RefreshControl {...refreshControlProps} />}>
        <ScreenTitle
          overline={fetchTimeText ? `Updated ${fetchTimeText}` : 'Next 3 days'}
          title="Forecast"
        >
          <ForecastBadges />
        </ScreenTitle>
        <OfflineBanner />
        <ForecastCards />
      </ScreenScrollView>
    </ScreenBackground>
  );
}
