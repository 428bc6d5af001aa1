import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Logo';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';

export function VersionFooter() {
  const { appVersion } = useServices();
  return (
    <View style={styles.footer}>
      <Logo size={44} />
      <AppText variant="caption">Ovalis version {appVersion}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
