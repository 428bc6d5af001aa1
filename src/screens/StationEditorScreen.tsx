import { ScreenBackground } from '@/components/ScreenBackground';
import { StationEditor } from '@/features/station-editor/StationEditor';
import type { StackScreenProps } from '@/navigation/routes';

export function StationEditorScreen({ route }: StackScreenProps<'StationEditor'>) {
  return (
    <ScreenBackground>
      <StationEditor params={route.params} />
    </ScreenBackground>
  );
}
