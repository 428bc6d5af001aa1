import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { SkySnapshot } from '@/domain/compass/skySnapshot';
import { formatCompassHeadline } from '@/domain/compass/snapshotText';
import type { Observer } from '@/domain/stations/station';
import { CHANCE_LABELS } from '@/domain/tonight/instantText';
import { useRetryAction } from '@/features/forecast/useRetryAction';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { selectFetchedAt, selectIsRefreshing } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { spacing } from '@/theme/tokens';

import { NightScrubber } from './NightScrubber';

const DETAIL_LINE_HEIGHT = 17;

interface AdviceCardProps {
  observer: Observer;
  snapshot: SkySnapshot;
  isNow: boolean;
  onTimeChange: (timeMs: number | null) => void;
}

/** The chance and where to look at the dial's time, over the control that changes that time. */
export function AdviceCard({ observer, snapshot, isNow, onTimeChange }: AdviceCardProps) {
  const retryAction = useRetryAction();
  const units = useAppSelector(selectUnits);
  const hasForecast = useAppSelector(selectFetchedAt) !== null;
  const isRefreshing = useAppSelector(selectIsRefreshing);
  const { formatTime, formatZoneName } = useTimeFormatter(observer.timeZone);

  const { aurora, timeMs } = snapshot;
  const timeText = [formatTime(timeMs), formatZoneName(timeMs)].join(' ').trim();
  const { title, detail } = aurora
    ? formatCompassHeadline(aurora, units)
    : { title: CHANCE_LABELS.unknown, detail: getMissingKpReason(hasForecast, isRefreshing) };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        <AppText variant="label" color={isNow ? 'textSecondary' : 'accent'}>
          {timeText}
        </AppText>
      </View>
      <View style={styles.detailRow}>
        <AppText color="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
        {!hasForecast && <Button variant="text" {...retryAction} style={styles.retry} />}
      </View>
      <NightScrubber
        observer={observer}
        timeMs={timeMs}
        isNow={isNow}
        valueText={`${timeText}, ${title}`}
        onTimeChange={onTimeChange}
      />
    </Card>
  );
}

function getMissingKpReason(hasForecast: boolean, isRefreshing: boolean): string {
  if (isRefreshing) return 'Loading the forecast…';
  return hasForecast ? 'The forecast does not cover this time.' : 'Connect to load forecast';
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.sm, paddingBottom: 2 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  // Two lines are reserved so that the scrubber does not move under the finger.
  detailRow: { flexDirection: 'row', minHeight: 2 * DETAIL_LINE_HEIGHT, marginTop: 2 },
  detail: { flex: 1, fontSize: 13, lineHeight: DETAIL_LINE_HEIGHT },
  retry: { marginRight: -spacing.sm, marginTop: -spacing.md },
});
