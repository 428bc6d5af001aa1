import { FollowingNightsCard } from '@/features/tonight/FollowingNightsCard';
import { ObserverPromptCard } from '@/features/tonight/ObserverPromptCard';
import { TonightCard } from '@/features/tonight/TonightCard';
import { selectKpBins, selectSolarWind } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';

import { NoForecastState } from './NoForecastState';
import { SolarWindCard } from './SolarWindCard';
import { KpCard } from './kp-chart/KpCard';
import { OutlookCard } from './outlook/OutlookCard';

export function ForecastCards() {
  const observer = useAppSelector(selectObserver);
  const bins = useAppSelector(selectKpBins);
  const hasSolarWind = useAppSelector((state) => selectSolarWind(state) !== null);

  if (bins.length === 0) {
    return (
      <>
        <NoForecastState />
        {hasSolarWind && <SolarWindCard />}
      </>
    );
  }
  return (
    <>
      {observer ? <TonightCard observer={observer} /> : <ObserverPromptCard />}
      <KpCard bins={bins} observer={observer} />
      {observer && <FollowingNightsCard observer={observer} />}
      <SolarWindCard />
      <OutlookCard />
    </>
  );
}
