import { BackBar } from '@/components/BackBar';
import { ScreenBackground } from '@/components/ScreenBackground';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { BodyDetail } from '@/features/object-detail/BodyDetail';
import { RocketDetail } from '@/features/object-detail/RocketDetail';
import { SatelliteDetail } from '@/features/object-detail/SatelliteDetail';
import { StarDetail } from '@/features/object-detail/StarDetail';
import { ObserverChip } from '@/features/observer/ObserverChip';
import type { StackScreenProps } from '@/navigation/routes';

export function ObjectDetailScreen({ route }: StackScreenProps<'ObjectDetail'>) {
  const { object } = route.params;
  return (
    <ScreenBackground>
      <BackBar>{object.kind !== 'rocket' && <ObserverChip />}</BackBar>
      {/* A picture is built once, and a second tap during the transition changes the object. */}
      <ScreenScrollView key={JSON.stringify(object)}>
        {object.kind === 'body' && <BodyDetail body={object.body} />}
        {object.kind === 'star' && <StarDetail star={object.star} />}
        {object.kind === 'satellite' && <SatelliteDetail noradId={object.noradId} />}
        {object.kind === 'rocket' && <RocketDetail rocketId={object.rocketId} />}
      </ScreenScrollView>
    </ScreenBackground>
  );
}
