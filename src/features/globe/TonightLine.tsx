import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { Observer } from '@/domain/stations/station';
import { useTonight } from '@/features/tonight/useTonight';
import { spacing } from '@/theme/tokens';

/** Tonight's answer in one line. It does not depend on the slider. */
export const TonightLine = memo(function TonightLine({ observer }: { observer: Observer }) {
  const { outcome, name, summary, zoneName } = useTonight(observer);
  // The other summaries contain the word "tonight" and no time.
  const hasTimes = outcome.kind === 'window' || outcome.kind === 'unknown';
  const prefix = zoneName === null ? name : `${name} (${zoneName})`;
  const text = hasTimes ? `${prefix}: ${summary}` : summary;
  return (
    <View style={styles.line}>
      <Icon name="moon" size={12} color="accent" />
      <AppText variant="captionBold" style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-forward" size={12} color="accent" />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  text: { flexShrink: 1 },
});
