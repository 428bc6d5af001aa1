import { BackBar } from '@/components/BackBar';
import { MessageState } from '@/components/MessageState';
import { ScreenBackground } from '@/components/ScreenBackground';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { ObserverActions } from '@/features/observer/ObserverActions';
import { ObserverChip } from '@/features/observer/ObserverChip';
import { ObserverLabel } from '@/features/observer/ObserverLabel';
import { SunMoonContent } from '@/features/sun-moon/SunMoonContent';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';

export function SunMoonScreen({ route: { params } }: StackScreenProps<'SunMoon'>) {
  const selectedObserver = useAppSelector(selectObserver);
  const observer = params?.observer ?? selectedObserver;
  return (
    <ScreenBackground>
      <BackBar>{params ? <ObserverLabel observer={params.observer} /> : <ObserverChip />}</BackBar>
      <ScreenScrollView>
        {observer ? (
          <SunMoonContent observer={observer} />
        ) : (
          <>
            <ScreenTitle overline="Rise and set" title="Sun & Moon" />
            <MessageState
              picture="moon-outline"
              title="Choose your place"
              message="Sunset, moonrise and the dark hours differ from place to place."
            >
              <ObserverActions />
            </MessageState>
          </>
        )}
      </ScreenScrollView>
    </ScreenBackground>
  );
}
