import { Children, type ReactNode } from 'react';
import { type Role, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

interface RowGroupProps {
  title: string;
  footnote?: string;
  role?: Role;
  /** One element per row. */
  children: ReactNode;
}

/** A titled card of rows with separators between them. */
export function RowGroup({ title, footnote, role, children }: RowGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <AppText variant="overline" role="heading" style={styles.insetText}>
        {title}
      </AppText>
      <Card role={role} style={styles.card}>
        {Children.map(children, (row, index) => (
          <View style={[styles.row, index > 0 && styles.separator]}>{row}</View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" style={styles.insetText}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.sm, marginTop: spacing.sm },
  insetText: { paddingHorizontal: spacing.lg },
  card: { gap: 0, paddingVertical: spacing.xs },
  row: { paddingVertical: 2 },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
