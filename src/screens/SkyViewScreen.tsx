import { BackBar } from '@/components/BackBar';
import { MessageState } from '@/components/MessageState';
import { ScreenBackground } from '@/components/ScreenBackground';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ObserverActions } from '@/features/observer/ObserverActions';
import { SkyView } from '@/features/sky-view/SkyView';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';

export function SkyViewScreen({ route }: StackScreenProps<'SkyView'>) {
  const observer = useAppSelector(selectObserver);
  return (
    <ScreenBackground>
      {observer ? (
        <SkyView observer={observer} request={route.params} />
      ) : (
        <>
          <BackBar />
          <ScreenScrollView>
            <MessageState
              picture="telescope-outline"
              title="Where are you watching from?"
              message="Sky View shows the stars, planets and aurora as they stand over one place."
            >
              <ObserverActions />
            </MessageState>
          </ScreenScrollView>
        </>
      )}
    </ScreenBackground>
  );
}
