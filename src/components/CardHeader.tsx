import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface CardHeaderProps {
  title: string;
  /** A pill or caption opposite the title. It wraps below when the row is full. */
  children?: ReactNode;
}

export function CardHeader({ title, children }: CardHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
