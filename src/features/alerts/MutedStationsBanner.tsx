import { Banner } from '@/components/Banner';
import { selectAreAlertsMuted } from '@/state/alerts';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';
import { saveStation, selectStations } from '@/state/stations';

/** Stations saved while alerts were off are muted, so this is common on turning alerts on. */
export function MutedStationsBanner() {
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector(selectAreAlertsMuted);
  const stations = useAppSelector(selectStations);
  const { selectedStationId } = useAppSelector(selectSettings);
  if (!isMuted) return null;

  const station = stations.find(({ id }) => id === selectedStationId) ?? stations[0];
  return (
    <Banner
      icon="volume-mute-outline"
      message={`All your stations have alerts off, so none will be sent. Unmute ${station.name}?`}
      action={{
        label: 'Unmute',
        onPress: () => dispatch(saveStation({ ...station, notify: true })),
      }}
    />
  );
}
