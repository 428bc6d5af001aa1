import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackBar } from '@/components/BackBar';
import { IconButton } from '@/components/IconButton';
import type { GeoPosition } from '@/domain/geo/position';
import type { SkySearchResult } from '@/domain/stars/searchSky';
import { ObserverChip } from '@/features/observer/ObserverChip';
import { spacing } from '@/theme/tokens';

import { SkySearchSheet } from './SkySearchSheet';

interface SkyHeaderProps {
  observer: GeoPosition;
  timeMs: number;
  onSearchResult: (result: SkySearchResult) => void;
}

export function SkyHeader({ observer, timeMs, onSearchResult }: SkyHeaderProps) {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  return (
    <BackBar>
      <View style={styles.observer}>
        <ObserverChip />
      </View>
      <IconButton icon="search" label="Search the sky" onPress={() => setIsSearchOpen(true)} />
      {isSearchOpen && (
        <SkySearchSheet
          observer={observer}
          timeMs={timeMs}
          onSelect={(result) => {
            setIsSearchOpen(false);
            onSearchResult(result);
          }}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </BackBar>
  );
}

const styles = StyleSheet.create({
  observer: { flex: 1, flexDirection: 'row', justifyContent: 'center', marginRight: spacing.sm },
});
