import { BackBar } from '@/components/BackBar';
import { ScreenBackground } from '@/components/ScreenBackground';
import { CameraList } from '@/features/cameras/CameraList';
import { ObserverChip } from '@/features/observer/ObserverChip';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';

export function CamerasScreen() {
  const observer = useAppSelector(selectObserver);
  return (
    <ScreenBackground>
      <BackBar>
        <ObserverChip />
      </BackBar>
      {/* The key returns the list to its top for another observer. */}
      <CameraList key={observer?.id} observer={observer} />
    </ScreenBackground>
  );
}
