import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { spacing } from '@/theme/tokens';

import { useRetryAction } from './useRetryAction';

/** Replaces the card of a NOAA product that has never loaded. */
export function MissingProductCard({ title }: { title: string }) {
  const retryAction = useRetryAction();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <CardHeader title={title} />
        <AppText color="textSecondary">
          {retryAction.isBusy ? 'Loading…' : 'Could not be loaded.'}
        </AppText>
      </View>
      <Button variant="text" aria-label={`Retry: ${title}`} {...retryAction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xs },
});
