import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { getOutlookSections } from '@/domain/forecast/outlookText';
import type { SpaceWeatherOutlook } from '@/domain/forecast/types';
import { selectOutlook } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

import { MissingProductCard } from '../MissingProductCard';
import { StormPill } from '../StormPill';
import { useTimestampText } from '../useFetchTimeText';
import { BulletinSection } from './BulletinSection';

const TITLE = '3-day outlook';

export function OutlookCard() {
  const outlook = useAppSelector(selectOutlook);
  return outlook ? <BulletinCard outlook={outlook} /> : <MissingProductCard title={TITLE} />;
}

function BulletinCard({ outlook }: { outlook: SpaceWeatherOutlook }) {
  const styles = useStyles();
  const issueTimeText = useTimestampText(outlook.issuedUtc);
  const sections = useMemo(() => getOutlookSections(outlook), [outlook]);
  const kpTable = sections.at(0)?.blocks.find((block) => block.kind === 'table');
  return (
    <Card style={styles.card}>
      <CardHeader title={TITLE}>
        <AppText variant="caption">Issued {issueTimeText}</AppText>
      </CardHeader>
      <View style={styles.days}>
        {kpTable?.columns.map((date, index) => (
          <View key={date} accessible style={styles.day}>
            <AppText variant="label">{date}</AppText>
            <StormPill level={outlook.gLevels[index]} />
          </View>
        ))}
      </View>
      {sections.map((section) => (
        <BulletinSection key={section.title} {...section} />
      ))}
      <AppText variant="caption">
        From NOAA’s Space Weather Prediction Center. Dates in the outlook are in UTC.
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: addOpacity(colors.surfaceMuted, 0.6),
  },
}));
