import { useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { TextField } from '@/components/TextField';
import { formatPosition } from '@/domain/geo/format';
import { parsePosition } from '@/domain/geo/parseCoordinates';
import type { StationSite } from '@/domain/stations/station';
import { createSite } from '@/domain/stations/stationDraft';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { usePlaceSearch } from './usePlaceSearch';

interface PlaceSearchFieldProps {
  autoFocus: boolean;
  onSelect: (site: StationSite, placeName?: string) => void;
}

/** The search field and its results. A coordinate pair is offered as a result without a request. */
export function PlaceSearchField({ autoFocus, onSelect }: PlaceSearchFieldProps) {
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const typedPosition = parsePosition(text);
  const { result, isSearching, retrySearch } = usePlaceSearch(typedPosition ? '' : text.trim());

  const selectSite = (site: StationSite, placeName?: string) => {
    Keyboard.dismiss();
    setText('');
    onSelect(site, placeName);
  };

  return (
    <>
      <TextField
        autoFocus={autoFocus}
        label="Search for a place"
        placeholder="Search for a town or village"
        icon="search"
        isClearable
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        trailing={isSearching && <ActivityIndicator aria-label="Searching" color={colors.accent} />}
      />
      {typedPosition && (
        <Card style={styles.results}>
          <ListRow
            title={formatPosition(typedPosition)}
            description="Use these coordinates"
            leading={<Icon name="locate-outline" color="accent" />}
            onPress={() => selectSite(createSite(typedPosition))}
          />
        </Card>
      )}
      {result?.places === null && (
        <Banner
          icon="cloud-offline-outline"
          message="Search is offline. You can still use your location or enter coordinates."
          action={{ label: 'Retry', onPress: retrySearch }}
        />
      )}
      {result?.places && (
        <Card aria-live="polite" style={styles.results}>
          {result.places.length === 0 && (
            <ListRow
              title="No places found"
              description="Check the spelling, try a nearby town or enter coordinates."
              leading={<Icon name="search" color="textSecondary" />}
            />
          )}
          {result.places.map(({ id, name, region, country, ...site }) => (
            <ListRow
              key={id}
              title={name}
              description={region ? `${region}, ${country}` : country}
              leading={<Icon name="location-outline" color="accent" />}
              onPress={() => selectSite(site, name)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ results: { gap: 0, paddingVertical: spacing.xs } });
