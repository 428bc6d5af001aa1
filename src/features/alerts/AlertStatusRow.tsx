import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { RowIcon } from '@/features/settings/RowIcon';
import { type AlertStatus, selectAlertStatus, selectAlertSubscription } from '@/state/alerts';
import { useAppSelector } from '@/state/hooks';
import type { ColorName } from '@/theme/palettes';

const STATUS_PILLS: Record<AlertStatus, { label: string; color: ColorName }> = {
  off: { label: 'Off', color: 'textSecondary' },
  pending: { label: 'Pending', color: 'info' },
  unconfirmed: { label: 'Pending', color: 'warning' },
  muted: { label: 'Muted', color: 'warning' },
  blocked: { label: 'Blocked', color: 'warning' },
  active: { label: 'Active', color: 'aurora' },
};

const INACTIVE_DESCRIPTIONS = {
  off: 'No alerts are sent',
  pending: 'Waiting for the server',
  unconfirmed: 'Ovalis tries again when you next open it',
  muted: 'No station has alerts on',
  blocked: 'Waiting for your permission',
};

function describeCoverage(stationCount: number): string {
  if (stationCount === 0) return 'Add a station to learn whether it will be dark there';
  return `Watching for ${stationCount} ${stationCount === 1 ? 'station' : 'stations'}`;
}

export function AlertStatusRow() {
  const status = useAppSelector(selectAlertStatus);
  const stationCount = useAppSelector(selectAlertSubscription)?.stations.length ?? 0;
  const pill = STATUS_PILLS[status];
  const description =
    status === 'active' ? describeCoverage(stationCount) : INACTIVE_DESCRIPTIONS[status];
  return (
    <View accessible aria-live="polite" aria-label={`Alert status: ${pill.label}. ${description}`}>
      <ListRow
        title="Status"
        description={description}
        leading={<RowIcon name="pulse-outline" />}
        trailing={<Pill {...pill} />}
      />
    </View>
  );
}
