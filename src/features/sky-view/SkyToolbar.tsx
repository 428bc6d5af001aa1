import { type Dispatch, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { LayersSheet } from '@/features/layers/LayersSheet';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsNightVision, updateSettings } from '@/state/settings';
import { spacing } from '@/theme/tokens';

import type { CameraMode, InteractionEvent } from './model/interaction';

interface SkyToolbarProps extends Pick<ViewProps, 'onLayout'> {
  cameraMode: CameraMode;
  sendEvent: Dispatch<InteractionEvent>;
}

export function SkyToolbar({ cameraMode, sendEvent, onLayout }: SkyToolbarProps) {
  const dispatch = useAppDispatch();
  const isNightVision = useAppSelector(selectIsNightVision);
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const isFollowingPhone = cameraMode === 'motion';
  return (
    <View style={styles.toolbar} onLayout={onLayout}>
      <IconButton
        icon="phone-portrait-outline"
        label="Follow the phone’s motion"
        role="switch"
        aria-checked={isFollowingPhone}
        isFilled={isFollowingPhone}
        onPress={() =>
          sendEvent({ type: 'setCameraMode', cameraMode: isFollowingPhone ? 'manual' : 'motion' })
        }
      />
      <IconButton icon="layers-outline" label="Layers" onPress={() => setIsLayersSheetOpen(true)} />
      <IconButton
        icon="eye-outline"
        label="Night vision"
        role="switch"
        aria-checked={isNightVision}
        isFilled={isNightVision}
        onPress={() => dispatch(updateSettings({ nightVision: !isNightVision }))}
      />
      {isLayersSheetOpen && <LayersSheet onClose={() => setIsLayersSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingRight: spacing.lg,
    pointerEvents: 'box-none',
  },
});
