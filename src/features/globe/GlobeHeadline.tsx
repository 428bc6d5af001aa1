import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Observer } from '@/domain/stations/station';
import { KpPill } from '@/features/forecast/KpPill';
import { selectIsOffline } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

import { computeHeadline } from './headline';
import type { GlobeInput } from './scene/types';

interface GlobeHeadlineProps {
  input: GlobeInput;
  observer: Observer | null;
}

export function GlobeHeadline({ input, observer }: GlobeHeadlineProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const { title, detail } = useMemo(
    () => computeHeadline(input, observer, isOffline),
    [input, observer, isOffline],
  );
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText variant="headline" role="heading" style={styles.title}>
          {title}
        </AppText>
        {input.kp.coverage === 'forecast' && <KpPill kp={input.kp.binKp} />}
      </View>
      <AppText variant="caption">{detail}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
