import { ScreenBackground } from '@/components/ScreenBackground';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { WordmarkBar } from '@/components/WordmarkBar';
import { ForecastBadges } from '@/features/forecast/ForecastBadges';
import { OfflineBanner } from '@/features/forecast/OfflineBanner';
import { useFetchTimeText } from '@/features/forecast/useFetchTimeText';
import { ObserverChip } from '@/features/observer/ObserverChip';

export function ForecastScreen() {
  const fetchTimeText = useFetchTimeText();
  return (
    <ScreenBackground>
      <WordmarkBar>
        <ObserverChip />
      </WordmarkBar>
      <ScreenScrollView>
        <ScreenTitle
          overline={fetchTimeText ? `Updated ${fetchTimeText}` : 'Next 3 days'}
          title="Forecast"
        >
          <ForecastBadges />
        </ScreenTitle>
        <OfflineBanner />
      </ScreenScrollView>
    </ScreenBackground>
  );
}
