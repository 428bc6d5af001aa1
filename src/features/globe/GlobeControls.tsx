import { memo, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { EpochChip } from '@/features/forecast/EpochChip';
import { ForecastBadges } from '@/features/forecast/ForecastBadges';
import { LayersSheet } from '@/features/layers/LayersSheet';
import { SpaceNotes } from '@/features/space/SpaceNotes';
import { SPACE_VIEW_DISTANCE } from '@/features/space/scene/types';
import { useFreeArea } from '@/rendering/labels/useFreeArea';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { Legend } from './Legend';
import type { OrbitCamera } from './OrbitCamera';
import { useIsCameraBeyond } from './useIsCameraBeyond';
import { useIsScreenShort } from './useIsScreenShort';
import { useRecentering } from './useRecentering';

const MIN_HEIGHT = 2 * (MIN_TOUCH_SIZE + spacing.sm);

/** Fills the space between the header and the card, and frames the globe in it. */
export const GlobeControls = memo(function GlobeControls({ camera }: { camera: OrbitCamera }) {
  const recenterCamera = useRecentering(camera);
  const isSpaceInView = useIsCameraBeyond(camera, SPACE_VIEW_DISTANCE);
  const isScreenShort = useIsScreenShort();
  const windowHeight = useWindowDimensions().height;
  const { freeArea, createLayoutHandler } = useFreeArea();
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);

  useEffect(() => {
    if (!freeArea) return;
    const { bounds } = freeArea;
    const heightAboveSheet = Math.max(windowHeight / 2 - bounds.y, MIN_HEIGHT);
    const height = Math.min(bounds.height, isLayersSheetOpen ? heightAboveSheet : Infinity);
    camera.setFreeArea({ ...freeArea, bounds: { ...bounds, height } });
  }, [camera, freeArea, isLayersSheetOpen, windowHeight]);

  const badges = (
    <>
      <ForecastBadges />
      <EpochChip />
      <SpaceNotes isSpaceInView={isSpaceInView} />
    </>
  );

  return (
    <>
      {isScreenShort && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.noteRow}
          contentContainerStyle={styles.noteRowContent}
        >
          {badges}
          <Legend />
        </ScrollView>
      )}
      <View style={styles.area} onLayout={createLayoutHandler('bounds')}>
        <View style={styles.badges} onLayout={createLayoutHandler('topLeft')}>
          {!isScreenShort && badges}
        </View>
        <View style={styles.legend} onLayout={createLayoutHandler('bottomLeft')}>
          {!isScreenShort && <Legend />}
        </View>
        <View style={styles.buttons} onLayout={createLayoutHandler('bottomRight')}>
          <IconButton icon="locate-outline" label="Recentre the globe" onPress={recenterCamera} />
          <IconButton
            icon="layers-outline"
            label="Layers"
            onPress={() => setIsLayersSheetOpen(true)}
          />
        </View>
        {isLayersSheetOpen && <LayersSheet onClose={() => setIsLayersSheetOpen(false)} />}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  noteRow: { flexGrow: 0, flexShrink: 0 },
  noteRowContent: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  area: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    minHeight: MIN_HEIGHT,
    paddingRight: spacing.sm + MIN_TOUCH_SIZE + spacing.lg,
    pointerEvents: 'box-none',
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    pointerEvents: 'box-none',
  },
  legend: {
    maxWidth: '100%',
    paddingLeft: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'none',
  },
  buttons: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingRight: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
