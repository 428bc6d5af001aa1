import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { Observer } from '@/domain/stations/station';
import { spacing } from '@/theme/tokens';

/** Stands where `ObserverChip` would, on a screen that was opened for one fixed observer. */
export function ObserverLabel({ observer }: { observer: Observer }) {
  return (
    <View style={styles.row}>
      <Icon name="location" size={15} color="accent" />
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {observer.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
