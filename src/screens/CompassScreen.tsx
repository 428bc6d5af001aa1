import { BackBar } from '@/components/BackBar';
import { ScreenBackground } from '@/components/ScreenBackground';
import { CompassContent } from '@/features/compass/CompassContent';
import { ObserverLabel } from '@/features/observer/ObserverLabel';
import type { StackScreenProps } from '@/navigation/routes';

export function CompassScreen({ route }: StackScreenProps<'Compass'>) {
  const { observer } = route.params;
  return (
    <ScreenBackground>
      <BackBar>
        <ObserverLabel observer={observer} />
      </BackBar>
      <CompassContent observer={observer} />
    </ScreenBackground>
  );
}
