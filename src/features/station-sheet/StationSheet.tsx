import { ScrollView, StyleSheet } from 'react-native';

import { Sheet } from '@/components/Sheet';
import { formatPosition } from '@/domain/geo/format';
import type { Observer } from '@/domain/stations/station';
import { TonightCard } from '@/features/tonight/TonightCard';
import { spacing } from '@/theme/tokens';

import { CurrentSky } from './CurrentSky';
import { StationActions } from './StationActions';

interface StationSheetProps {
  /** A saved station, or any other position. */
  observer: Observer;
  onClose: () => void;
}

export function StationSheet({ observer, onClose }: StationSheetProps) {
  const positionText = formatPosition(observer);
  return (
    <Sheet
      title={observer.name}
      subtitle={observer.name === positionText ? undefined : positionText}
      onClose={onClose}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <CurrentSky observer={observer} />
        <TonightCard observer={observer} />
      </ScrollView>
      <StationActions observer={observer} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
