import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ScreenTitle } from '@/components/ScreenTitle';
import { MAX_STATION_COUNT } from '@/domain/stations/station';
import { StorageBanners } from '@/features/app-shell/StorageBanners';
import { EpochChip } from '@/features/forecast/EpochChip';
import { ForecastBadges } from '@/features/forecast/ForecastBadges';
import { OfflineBanner } from '@/features/forecast/OfflineBanner';
import { useRetryAction } from '@/features/forecast/useRetryAction';
import { selectFetchedAt, selectIsOffline } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { selectStations } from '@/state/stations';
import { spacing } from '@/theme/tokens';

export function StationListHeader() {
  const stationCount = useAppSelector(selectStations).length;
  return (
    <View style={styles.header}>
      {stationCount === 0 ? (
        <ScreenTitle overline="Your places" title="Stations" />
      ) : (
        <>
          <ScreenTitle overline={`${stationCount} of ${MAX_STATION_COUNT}`} title="Stations">
            <ForecastBadges />
            <EpochChip />
          </ScreenTitle>
          <OfflineBanner />
          <NoForecastBanner />
        </>
      )}
      <StorageBanners />
    </View>
  );
}

function NoForecastBanner() {
  const isVisible = useAppSelector(
    (state) => selectIsOffline(state) && selectFetchedAt(state) === null,
  );
  const retryAction = useRetryAction();
  if (!isVisible) return null;
  return (
    <Banner icon="cloud-offline-outline" message="Connect to load forecast" action={retryAction} />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
