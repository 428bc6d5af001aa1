import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useScrollContentStyle } from '@/components/useScrollContentStyle';
import { ALL_SKY_CAMERAS, listCamerasByDistance } from '@/domain/cameras/cameras';
import type { Observer } from '@/domain/stations/station';
import { EpochChip } from '@/features/forecast/EpochChip';
import { ForecastBadges } from '@/features/forecast/ForecastBadges';
import { OfflineBanner } from '@/features/forecast/OfflineBanner';
import { spacing } from '@/theme/tokens';

import { CameraRow } from './CameraRow';

export function CameraList({ observer }: { observer: Observer | null }) {
  const contentStyle = useScrollContentStyle();
  const cameras = useMemo(
    () => (observer ? listCamerasByDistance(observer) : ALL_SKY_CAMERAS),
    [observer],
  );
  return (
    <FlashList
      data={cameras}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CameraRow camera={item} />}
      // By default the list would scroll after its first row when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          <ScreenTitle overline={observer ? 'Nearest first' : 'Watch from afar'} title="Cameras">
            <ForecastBadges />
            <EpochChip />
          </ScreenTitle>
          <AppText color="textSecondary">
            {observer
              ? 'Check the real sky before you go out.'
              : 'Choose a place to sort by distance.'}
          </AppText>
          <OfflineBanner />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs, marginBottom: spacing.xs } });
