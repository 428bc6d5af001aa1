import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { formatStormLevel } from '@/domain/forecast/kpText';
import { getTickerText } from '@/domain/forecast/outlookText';
import { StormPill } from '@/features/forecast/StormPill';
import { selectOutlook } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

import { Marquee } from './Marquee';

/** NOAA's 3-day outlook, after the highest storm level that it expects. */
export function Ticker() {
  const navigation = useNavigation();
  const outlook = useAppSelector(selectOutlook);
  if (!outlook) return null;

  const text = getTickerText(outlook);
  const level = outlook.gLevels.reduce((highest, next) => (next > highest ? next : highest));
  return (
    <Touchable
      aria-label={`3-day outlook: ${formatStormLevel(level)}. ${text}`}
      accessibilityHint="Opens the forecast"
      style={styles.ticker}
      onPress={() => navigation.navigate('Tabs', { screen: 'Forecast' })}
    >
      <StormPill level={level} />
      <Marquee text={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ticker: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.lg },
});
