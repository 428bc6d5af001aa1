import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { formatDistance } from '@/domain/geo/format';
import { ROCKET_TRAJECTORIES } from '@/domain/rockets/rockets';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';

/** Reaches the flights whose arcs nearly coincide, and all of them with a screen reader. */
export function RocketSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const units = useAppSelector(selectUnits);
  const { formatDateWithYear } = useTimeFormatter('UTC');

  const openFlight = (rocketId: string) => {
    onClose();
    navigation.navigate('ObjectDetail', { object: { kind: 'rocket', rocketId } });
  };

  return (
    <Sheet
      title="Sounding rockets"
      subtitle="Real launches, with approximate arcs"
      height="60%"
      onClose={onClose}
    >
      <ScrollView>
        {ROCKET_TRAJECTORIES.map(({ id, name, site, launchUtc, apogeeKm }) => (
          <ListRow
            key={id}
            title={name}
            description={`${site.name} · ${formatDateWithYear(launchUtc)} · ${formatDistance(apogeeKm, units)} high`}
            trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
            onPress={() => openFlight(id)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
