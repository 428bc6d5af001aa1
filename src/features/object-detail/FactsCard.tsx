import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import type { Fact } from './facts';

interface FactsCardProps {
  title: string;
  facts: readonly Fact[];
  footnote: string;
}

export function FactsCard({ title, facts, footnote }: FactsCardProps) {
  const styles = useStyles();
  return (
    <Card>
      <CardHeader title={title} />
      <View>
        {facts.map(([label, value]) => (
          <View accessible aria-label={`${label}: ${value}`} key={label} style={styles.row}>
            <AppText color="textSecondary">{label}</AppText>
            <AppText variant="label" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption">{footnote}</AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
