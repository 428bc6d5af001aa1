import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/theme/tokens';

import { RowIcon } from './RowIcon';
import type { PrivacyTopic } from './privacyTopics';

export function PrivacyCard({ icon, title, summary, paragraphs }: PrivacyTopic) {
  return (
    <Card style={styles.card}>
      <ListRow title={title} description={summary} leading={<RowIcon name={icon} />} />
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="textSecondary">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm } });
