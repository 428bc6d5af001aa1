import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { formatDarkMoonlessHours } from '@/domain/astronomy/darknessText';
import type { SunMoonDay } from '@/domain/astronomy/sunMoonDay';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

export function DarkHoursCard({ day, timeZone }: { day: SunMoonDay; timeZone: string }) {
  const styles = useStyles();
  const { headlineParts, detail } = formatDarkMoonlessHours(day, useTimeFormatter(timeZone));
  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline">Dark and moonless</AppText>
        {day.darkMoonlessIntervals.length > 0 && <View style={styles.chartKey} />}
      </View>
      <View style={styles.headline}>
        {headlineParts.map((part) => (
          <AppText key={part} variant="headline">
            {part}
          </AppText>
        ))}
      </View>
      <AppText variant="caption">{detail}</AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 2, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chartKey: { width: 24, height: 4, borderRadius: radii.full, backgroundColor: colors.aurora },
}));
