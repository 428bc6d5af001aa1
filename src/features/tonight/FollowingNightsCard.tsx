import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import type { Observer } from '@/domain/stations/station';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { ChancePill } from './ChancePill';
import { NightStrip } from './NightStrip';
import { useFollowingNights } from './useTonight';

export function FollowingNightsCard({ observer }: { observer: Observer }) {
  const styles = useStyles();
  const nights = useFollowingNights(observer);
  return (
    <Card>
      {nights.map((night, index) => (
        <View key={night.solarMidnightMs} style={[styles.night, index > 0 && styles.separated]}>
          <CardHeader title={night.title}>
            <ChancePill chance={night.chance} />
          </CardHeader>
          <View style={styles.answer}>
            <AppText variant="label">{night.headline}</AppText>
            <AppText variant="caption">{night.detail}</AppText>
          </View>
          <NightStrip night={night} size="tall" />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  night: { gap: spacing.xs },
  separated: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  answer: { gap: 2, marginBottom: spacing.xs },
}));
