import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { formatPosition } from '@/domain/geo/format';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';
import { updateSettings } from '@/state/settings';
import { selectStations } from '@/state/stations';

import { LocationFailureBanner } from './LocationFailureBanner';
import { useLocationRequest } from './useLocationRequest';

export function ObserverSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const stations = useAppSelector(selectStations);
  const observer = useAppSelector(selectObserver);

  const chooseObserver = (selectedStationId: string | null) => {
    haptics.playSelection();
    dispatch(updateSettings({ selectedStationId }));
    onClose();
  };
  const { isLocating, failure, requestLocation } = useLocationRequest(() => chooseObserver(null));

  const openEditor = () => {
    onClose();
    navigation.navigate('StationEditor');
  };

  return (
    <Sheet title="Watch from" height="62%" onClose={onClose}>
      <FlashList
        data={stations}
        keyExtractor={(station) => station.id}
        ListHeaderComponent={
          <>
            <ObserverRow
              icon="navigate-outline"
              title="My location"
              description={isLocating ? 'Finding you…' : 'Follows this phone'}
              isSelected={observer !== null && observer.id === undefined}
              onPress={requestLocation}
            />
            {failure && <LocationFailureBanner failure={failure} />}
          </>
        }
        renderItem={({ item: station }) => (
          <ObserverRow
            icon="location-outline"
            title={station.name}
            description={formatPosition(station)}
            isSelected={observer?.id === station.id}
            onPress={() => chooseObserver(station.id)}
          />
        )}
      />
      <Button label="Add a place" icon="add" variant="secondary" onPress={openEditor} />
    </Sheet>
  );
}

interface ObserverRowProps extends ListRowProps {
  icon: IconName;
  isSelected: boolean;
}

function ObserverRow({ icon, isSelected, ...rowProps }: ObserverRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<Icon name={icon} color="accent" />}
      trailing={isSelected && <Icon name="checkmark-circle" size={22} color="accent" />}
      {...rowProps}
    />
  );
}
