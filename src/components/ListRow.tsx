import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked'> {
  title: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a list or a group. It is a control when it has `onPress`. */
export function ListRow({
  title,
  description,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps) {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...touchableProps}>
      {leading}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {description !== undefined && <AppText variant="caption">{description}</AppText>}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
});
