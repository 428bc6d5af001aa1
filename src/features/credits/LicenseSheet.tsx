import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/theme/tokens';

export interface License {
  name: string;
  works: { name: string; notice: string }[];
  paragraphs: string[];
}

export function LicenseSheet({ license, onClose }: { license: License; onClose: () => void }) {
  return (
    <Sheet title={license.name} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          {license.works.map(({ name, notice }) => (
            <View key={name}>
              <AppText variant="label">{name}</AppText>
              <AppText variant="caption">{notice}</AppText>
            </View>
          ))}
        </Card>
        {license.paragraphs.map((paragraph) => (
          <AppText key={paragraph} color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingBottom: spacing.lg } });
