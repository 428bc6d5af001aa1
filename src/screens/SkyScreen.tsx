import { MessageState } from '@/components/MessageState';
import { ScreenBackground } from '@/components/ScreenBackground';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { WordmarkBar } from '@/components/WordmarkBar';
import { CompassContent } from '@/features/compass/CompassContent';
import { SkyToolTiles } from '@/features/compass/SkyToolTiles';
import { ObserverActions } from '@/features/observer/ObserverActions';
import { ObserverChip } from '@/features/observer/ObserverChip';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';

export function SkyScreen() {
  const observer = useAppSelector(selectObserver);
  return (
    <ScreenBackground>
      <WordmarkBar>
        <ObserverChip />
      </WordmarkBar>
      {observer ? (
        // The key discards a time that was picked from another observer's night.
        <CompassContent key={observer.id} observer={observer} tiles={<SkyToolTiles />} />
      ) : (
        <ScreenScrollView>
          <ScreenTitle overline="Where to look" title="Compass" />
          <MessageState
            picture="compass-outline"
            title="Choose your place"
            message="See where the aurora, the Moon and the Sun stand in your sky."
          >
            <ObserverActions />
          </MessageState>
          <SkyToolTiles />
        </ScreenScrollView>
      )}
    </ScreenBackground>
  );
}
