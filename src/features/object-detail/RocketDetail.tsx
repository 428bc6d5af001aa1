import { ScreenTitle } from '@/components/ScreenTitle';
import { ROCKET_CATALOG_LINK } from '@/domain/links';
import { getRocketTrajectory } from '@/domain/rockets/rockets';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';

import { FactsCard } from './FactsCard';
import { ObjectActions } from './ObjectActions';
import { listRocketFacts } from './facts';
import { AltitudeProfile } from './pictures/AltitudeProfile';

export function RocketDetail({ rocketId }: { rocketId: string }) {
  const units = useAppSelector(selectUnits);
  const formatter = useTimeFormatter('UTC');
  const rocket = getRocketTrajectory(rocketId);
  return (
    <>
      <ScreenTitle overline="Sounding rocket" title={rocket.name} />
      <AltitudeProfile rocket={rocket} units={units} />
      <FactsCard
        title="The flight"
        facts={listRocketFacts(rocket, units, formatter)}
        footnote="The launch and the highest point are on record. The path, range and flight time are estimates."
      />
      <ObjectActions link={ROCKET_CATALOG_LINK} />
    </>
  );
}
