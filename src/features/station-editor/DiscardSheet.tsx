import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/theme/tokens';

interface DiscardSheetProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardSheet({ onDiscard, onCancel }: DiscardSheetProps) {
  return (
    <Sheet title="Discard your changes?" subtitle="They have not been saved." onClose={onCancel}>
      <ScrollView contentContainerStyle={styles.actions}>
        <Button label="Keep editing" onPress={onCancel} />
        <Button label="Discard" variant="destructive" onPress={onDiscard} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, paddingVertical: spacing.sm } });
