import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getStormLevel } from '@/domain/forecast/kp';
import { getDisplayedKind } from '@/domain/forecast/kpChart';
import { formatKp, formatStormLevel } from '@/domain/forecast/kpText';
import type { KpForecastBin } from '@/domain/forecast/types';
import { getStormColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

const KIND_LABELS = {
  observed: 'Observed Kp',
  estimated: 'Estimated Kp',
  predicted: 'Predicted Kp',
};

interface KpReadoutProps {
  bin: KpForecastBin | undefined;
  nowMs: number;
  /** A control at the end of the row. */
  children: ReactNode;
}

export function KpReadout({ bin, nowMs, children }: KpReadoutProps) {
  return (
    <View style={styles.row}>
      {bin ? (
        <BinValue bin={bin} nowMs={nowMs} />
      ) : (
        <AppText variant="heading">No forecast</AppText>
      )}
      {children}
    </View>
  );
}

function BinValue({ bin, nowMs }: { bin: KpForecastBin; nowMs: number }) {
  const level = getStormLevel(bin.kp);
  return (
    <View accessible style={styles.value}>
      <AppText variant="figure" maxFontSizeMultiplier={1}>
        {formatKp(bin.kp)}
      </AppText>
      <View>
        <AppText variant="label" color={level === 0 ? 'textPrimary' : getStormColorName(level)}>
          {formatStormLevel(level)}
        </AppText>
        <AppText variant="caption">{KIND_LABELS[getDisplayedKind(bin, nowMs)]}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.xs,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
