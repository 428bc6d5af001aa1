import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Pill } from '@/components/Pill';
import {
  formatBzEffect,
  formatSolarWindAge,
  formatSolarWindReadings,
  type SolarWindReading,
} from '@/domain/forecast/solarWindText';
import { selectCoarseNowMs } from '@/state/clock';
import { selectSolarWind } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { spacing } from '@/theme/tokens';

import { MissingProductCard } from './MissingProductCard';
import { useTimestampText } from './useFetchTimeText';

const TITLE = 'Solar wind';

export function SolarWindCard() {
  const solarWind = useAppSelector(selectSolarWind);
  const units = useAppSelector(selectUnits);
  const nowMs = useAppSelector(selectCoarseNowMs);
  const timeText = useTimestampText(solarWind?.measuredUtc ?? null);
  if (!solarWind) return <MissingProductCard title={TITLE} />;

  const ageText = formatSolarWindAge(solarWind, nowMs);
  return (
    <Card>
      <CardHeader title={TITLE}>
        {ageText ? (
          <Pill icon="time-outline" color="warning" label={ageText} />
        ) : (
          <AppText variant="caption">Measured {timeText}</AppText>
        )}
      </CardHeader>
      <View style={styles.readings}>
        {formatSolarWindReadings(solarWind, units).map((reading) => (
          <Reading key={reading.name} {...reading} />
        ))}
      </View>
      <AppText color="textSecondary">
        {ageText
          ? `Measured at ${timeText}. The wind may have changed since.`
          : formatBzEffect(solarWind.bzNt)}
      </AppText>
      <AppText variant="caption">Best for aurora: southward Bz and a fast, dense wind.</AppText>
    </Card>
  );
}

function Reading({ name, valueText, unit, rating, favorsAurora }: SolarWindReading) {
  return (
    <View accessible style={styles.reading}>
      <AppText variant="caption">{name}</AppText>
      <AppText
        variant="heading"
        color={favorsAurora ? 'aurora' : 'textPrimary'}
        style={styles.value}
      >
        {valueText}
        <AppText variant="caption" style={styles.unit}>{` ${unit}`}</AppText>
      </AppText>
      <AppText variant="captionBold">{rating}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.xs },
  reading: { flexGrow: 1 },
  value: { fontSize: 22, lineHeight: 28 },
  // On Android a nested line height applies to the whole line.
  unit: { fontWeight: '400', lineHeight: 28 },
});
