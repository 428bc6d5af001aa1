import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { formatPosition } from '@/domain/geo/format';
import type { Station } from '@/domain/stations/station';
import { formatStatusQualifier, STATUS_LABELS } from '@/domain/tonight/instantText';
import { NightStrip } from '@/features/tonight/NightStrip';
import { StatusPill } from '@/features/tonight/StatusPill';
import { type FormattedNight, useTonight } from '@/features/tonight/useTonight';
import { useVisibilityStatus } from '@/features/tonight/useVisibilityStatus';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';
import { spacing } from '@/theme/tokens';

interface StationSummaryProps extends TouchableProps {
  station: Station;
  isSelected: boolean;
}

/** The pressable part of a row: the station, its status now and its chance tonight. */
export function StationSummary({ station, isSelected, ...touchableProps }: StationSummaryProps) {
  const alertsEnabled = useAppSelector((state) => selectSettings(state).alertsEnabled);
  const instant = useVisibilityStatus(station);
  const night = useTonight(station);

  const hasAlerts = alertsEnabled && station.notify;
  const positionText = formatPosition(station);
  const qualifier = instant && formatStatusQualifier(instant);
  const nightText = formatNightSummary(night);
  const spokenParts = [
    station.name,
    instant && STATUS_LABELS[instant.status],
    qualifier,
    nightText,
    positionText,
    hasAlerts && 'storm alerts on',
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      style={styles.summary}
      {...touchableProps}
    >
      <View style={styles.header}>
        <View style={styles.line}>
          <View style={styles.labelWithIcon}>
            {isSelected && <Icon name="location" size={16} color="accent" />}
            <AppText variant="heading" style={styles.name}>
              {station.name}
            </AppText>
          </View>
          <StatusPill status={instant?.status} />
        </View>
        <View style={styles.line}>
          <View style={styles.labelWithIcon}>
            <AppText variant="caption">{positionText}</AppText>
            {hasAlerts && <Icon name="notifications" size={12} color="textSecondary" />}
          </View>
          {qualifier && <AppText variant="caption">{qualifier}</AppText>}
        </View>
      </View>
      <NightStrip night={night} size="thin" />
      <AppText
        color={night.outcome.kind === 'window' ? 'textPrimary' : 'textSecondary'}
        style={styles.nightText}
      >
        {nightText}
      </AppText>
    </Touchable>
  );
}

/** Names the zone after the phrase that holds clock times, if there is one. */
function formatNightSummary({ summary, zoneName }: FormattedNight): string {
  return summary
    .split(' · ')
    .map((phrase) => (zoneName && /\d:\d\d/.test(phrase) ? `${phrase} ${zoneName}` : phrase))
    .join(' · ');
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingLeft: spacing.lg, paddingVertical: 14 },
  header: { gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  labelWithIcon: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1, minWidth: 0 },
  nightText: { fontSize: 13, lineHeight: 18 },
});
