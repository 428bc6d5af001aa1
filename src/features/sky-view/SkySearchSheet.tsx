import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { formatElevation, isBelowHorizon } from '@/domain/astronomy/bodyText';
import type { GeoPosition } from '@/domain/geo/position';
import { MAX_SKY_QUERY_LENGTH, searchSky, type SkySearchResult } from '@/domain/stars/searchSky';
import { spacing } from '@/theme/tokens';

import { getSearchTargetPosition } from './model/selection';

const SUGGESTED_NAMES = [
  'Moon',
  'Venus',
  'Mars',
  'Jupiter',
  'Saturn',
  'Sirius',
  'Vega',
  'Polaris',
  'Orion',
  'Ursa Major',
  'Crux',
];

interface SkySearchSheetProps {
  observer: GeoPosition;
  timeMs: number;
  onSelect: (result: SkySearchResult) => void;
  onClose: () => void;
}

export function SkySearchSheet({ observer, timeMs, onSelect, onClose }: SkySearchSheetProps) {
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const rows = useMemo(() => {
    const addElevation = (result: SkySearchResult) => ({
      result,
      elevationDeg: getSearchTargetPosition(result, observer, timeMs).elevationDeg,
    });
    if (hasQuery) return searchSky(query).map(addElevation);
    return SUGGESTED_NAMES.map((name) => addElevation(searchSky(name)[0])).sort(
      (a, b) => Number(isBelowHorizon(a.elevationDeg)) - Number(isBelowHorizon(b.elevationDeg)),
    );
  }, [hasQuery, query, observer, timeMs]);

  return (
    <Sheet title="Find in the sky" height="88%" onClose={onClose}>
      <TextField
        autoFocus
        isClearable
        label="Star, planet or constellation"
        placeholder="Star, planet or constellation"
        icon="search"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SKY_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => hasQuery && rows.length > 0 && onSelect(rows[0].result)}
      />
      <FlatList
        data={rows}
        keyExtractor={({ result }) => result.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.empty}>
            Nothing by that name. Try Vega, Saturn or Orion.
          </AppText>
        }
        renderItem={({ item: { result, elevationDeg } }) => (
          <ListRow
            title={result.name}
            description={result.description}
            leading={<Icon name={getResultIcon(result)} color="accent" />}
            trailing={
              <AppText
                variant="captionBold"
                color={isBelowHorizon(elevationDeg) ? 'textSecondary' : 'aurora'}
              >
                {formatElevation(elevationDeg)}
              </AppText>
            }
            onPress={() => onSelect(result)}
          />
        )}
      />
    </Sheet>
  );
}

function getResultIcon(result: SkySearchResult): IconName {
  if (result.kind === 'star') return 'star-outline';
  if (result.kind === 'constellation') return 'analytics-outline';
  if (result.body === 'sun') return 'sunny-outline';
  return result.body === 'moon' ? 'moon-outline' : 'planet-outline';
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  empty: { padding: spacing.xl, textAlign: 'center' },
});
