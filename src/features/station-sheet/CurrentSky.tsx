import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { Observer } from '@/domain/stations/station';
import { CHANCE_LABELS, formatInstantHeadline } from '@/domain/tonight/instantText';
import { SkyPlot } from '@/features/compass/SkyPlot';
import { EpochChip } from '@/features/forecast/EpochChip';
import { ForecastBadges } from '@/features/forecast/ForecastBadges';
import { useRetryAction } from '@/features/forecast/useRetryAction';
import { useVisibilityStatus } from '@/features/tonight/useVisibilityStatus';
import { spacing } from '@/theme/tokens';

const SKY_PLOT_SIZE = 136;
const NO_FORECAST_HEADLINE = {
  title: CHANCE_LABELS.unknown,
  detail: 'The oval needs a current Kp value',
};

/** The chance and the oval's status at present. */
export function CurrentSky({ observer }: { observer: Observer }) {
  const instant = useVisibilityStatus(observer);
  const retryAction = useRetryAction();
  const { title, detail } = instant ? formatInstantHeadline(instant) : NO_FORECAST_HEADLINE;
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="overline">Now</AppText>
          <AppText variant="heading">{title}</AppText>
          <AppText color="textSecondary">{detail}</AppText>
          {!instant && <Button variant="secondary" icon="refresh" {...retryAction} />}
        </View>
        <SkyPlot observer={observer} size={SKY_PLOT_SIZE} />
      </View>
      <View style={styles.badges}>
        <ForecastBadges />
        <EpochChip />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
