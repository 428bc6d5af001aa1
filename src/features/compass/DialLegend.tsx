import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { SkyAurora } from '@/domain/compass/skySnapshot';
import { findBinAt } from '@/domain/forecast/kp';
import { formatKp } from '@/domain/forecast/kpText';
import { selectKpBins } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { useTheme } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

/** Names the bands on the dial and their Kp, in the lower corners that the dial leaves free. */
export function DialLegend({ aurora }: { aurora: SkyAurora }) {
  const { colors } = useTheme();
  // Every screen quotes the bin's Kp, although the oval uses the interpolated one.
  const { kp } = findBinAt(useAppSelector(selectKpBins), aurora.timeMs) ?? aurora;
  const entries = [
    { label: 'Cusp', color: colors.cusp, band: aurora.cusp },
    { label: 'Oval', color: colors[aurora.model], band: aurora.band },
    { label: 'Faint glow', color: addOpacity(colors.zhangPaxton, 0.6), band: aurora.glow },
  ].filter(({ band }) => band !== null);
  return (
    <View style={styles.legend}>
      <View aria-hidden>
        {entries.map(({ label, color }) => (
          <View key={label} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="caption" allowFontScaling={false}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" allowFontScaling={false}>
        Kp {formatKp(kp)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: radii.full },
});
