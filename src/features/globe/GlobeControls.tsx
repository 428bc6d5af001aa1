import { memo, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { EpochChip } from '@/features/forecast/EpochChip';
import { ForecastBadges } from '@/features/forecast/ForecastBadges';
import { LayersSheet } from '@/features/layers/LayersSheet';
import { SpaceNotes } from '@/features/space/SpaceNotes';
import { SPACE_VIEW_DISTANCE } from '@/features/space/scene/types';
import type { ScreenRect } from '@/rendering/labels/screenSpace';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { Legend } from './Legend';
import type { OrbitCamera } from './OrbitCamera';
import { useIsCameraBeyond } from './useIsCameraBeyond';
import { useRecentering } from './useRecentering';

const MIN_HEIGHT = 2 * (MIN_TOUCH_SIZE + spacing.sm);

/** Fills the space between the header and the card, and frames the globe in it. */
export const GlobeControls = memo(function GlobeControls({ camera }: { camera: OrbitCamera }) {
  const recenterCamera = useRecentering(camera);
  const isSpaceInView = useIsCameraBeyond(camera, SPACE_VIEW_DISTANCE);
  const windowHeight = useWindowDimensions().height;
  const [layout, setLayout] = useState<ScreenRect | null>(null);
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);

  useEffect(() => {
    // A hidden tab can report an empty layout.
    if (!layout?.width) return;
    const heightAboveSheet = Math.max(windowHeight / 2 - layout.y, MIN_HEIGHT);
    camera.setFreeArea(isLayersSheetOpen ? { ...layout, height: heightAboveSheet } : layout);
  }, [camera, layout, isLayersSheetOpen, windowHeight]);

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <View style={styles.notes}>
        <View style={styles.badges}>
          <ForecastBadges />
          <EpochChip />
          <SpaceNotes isSpaceInView={isSpaceInView} />
        </View>
        <Legend />
      </View>
      <View style={styles.buttons}>
        <IconButton icon="locate-outline" label="Recentre the globe" onPress={recenterCamera} />
        <IconButton
          icon="layers-outline"
          label="Layers"
          onPress={() => setIsLayersSheetOpen(true)}
        />
      </View>
      {isLayersSheetOpen && <LayersSheet onClose={() => setIsLayersSheetOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: MIN_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  notes: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  buttons: { alignSelf: 'flex-end', gap: spacing.sm },
});
