import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface ScreenTitleProps {
  overline: string;
  title: string;
  /** Pills beside the title. They wrap below it when the row is full. */
  children?: ReactNode;
}

export function ScreenTitle({ overline, title, children }: ScreenTitleProps) {
  return (
    <View>
      <AppText variant="overline">{overline}</AppText>
      <View style={styles.row}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
