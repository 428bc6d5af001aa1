import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import type { Observer } from '@/domain/stations/station';
import { useTheme } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { ChancePill } from './ChancePill';
import { NightStrip } from './NightStrip';
import { useTonight } from './useTonight';

const GLOW_OPACITIES = { high: 0.22, fair: 0.14, low: 0.07, none: 0, unknown: 0 };

/** Whether, when and where to look tonight. */
export function TonightCard({ observer }: { observer: Observer }) {
  const { colors } = useTheme();
  const night = useTonight(observer);
  return (
    <Card>
      <LinearGradient
        colors={[
          addOpacity(colors.aurora, GLOW_OPACITIES[night.chance]),
          addOpacity(colors.aurora, 0),
        ]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.5, y: 0.9 }}
        style={StyleSheet.absoluteFill}
      />
      <CardHeader title={night.title}>
        <ChancePill chance={night.chance} />
      </CardHeader>
      <View style={styles.answer}>
        <AppText variant="headline">{night.headline}</AppText>
        <AppText color="textSecondary">{night.detail}</AppText>
      </View>
      <NightStrip night={night} size="tall" />
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.xs, marginBottom: spacing.xs },
});
