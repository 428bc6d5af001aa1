import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { AppText } from '@/components/AppText';
import { useScrollContentStyle } from '@/components/useScrollContentStyle';
import type { Station } from '@/domain/stations/station';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { moveStation, selectStations } from '@/state/stations';
import { spacing } from '@/theme/tokens';

import { EmptyStations } from './EmptyStations';
import { StationListHeader } from './StationListHeader';
import { StationRow } from './StationRow';

/** The list's pan gesture must lose to scrolling and swiping until a row is picked up. */
const PAN_ACTIVATION_DISTANCES = { idle: 40, dragging: 1 };

export function StationList() {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const contentStyle = useScrollContentStyle();
  const stations = useAppSelector(selectStations);
  const [isDragging, setIsDragging] = useState(false);
  return (
    <DraggableFlatList
      data={stations}
      keyExtractor={(station) => station.id}
      renderItem={renderRow}
      initialNumToRender={6}
      windowSize={5}
      containerStyle={styles.container}
      contentContainerStyle={[styles.content, contentStyle]}
      ListHeaderComponent={StationListHeader}
      ListEmptyComponent={EmptyStations}
      ListFooterComponent={stations.length > 0 ? GestureHint : null}
      activationDistance={PAN_ACTIVATION_DISTANCES[isDragging ? 'dragging' : 'idle']}
      onDragBegin={() => {
        haptics.playImpact();
        setIsDragging(true);
      }}
      onPlaceholderIndexChange={() => haptics.playSelection()}
      onDragEnd={({ data, from, to }) => {
        setIsDragging(false);
        if (from !== to) dispatch(moveStation({ id: data[to].id, toIndex: to }));
      }}
    />
  );
}

/** The gap is padding, because the list shifts rows by their measured height. */
function renderRow({ item, drag, isActive }: RenderItemParams<Station>) {
  return (
    <View style={styles.row}>
      <StationRow station={item} isDragging={isActive} onDragStart={drag} />
    </View>
  );
}

function GestureHint() {
  return (
    <AppText variant="caption" style={styles.hint}>
      Tap a station to watch from it. Swipe left to delete.{'\n'}Chances do not include clouds.
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 },
  row: { paddingBottom: spacing.md },
  hint: { textAlign: 'center' },
});
