import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

/** A row below the status bar, with `children` at its left end and `action` at its right. */
export function TopBar({ children, action }: { children: ReactNode; action?: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top + spacing.sm }]}>
      {children}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  action: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
