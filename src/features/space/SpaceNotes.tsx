import { useState } from 'react';

import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useSatellites } from '@/features/satellites/useSatellites';
import { useTleRetryAction } from '@/features/satellites/useTleRetryAction';
import { useAppSelector } from '@/state/hooks';
import { selectLayers } from '@/state/settings';

import { RocketSheet } from './RocketSheet';

/** Says what the Globe's picture distorts or lacks at the present zoom. */
export function SpaceNotes({ isSpaceInView }: { isSpaceInView: boolean }) {
  const layers = useAppSelector(selectLayers);
  if (!isSpaceInView) return layers.rockets && <RocketsChip />;
  return (
    <>
      {layers.satellites && <MissingSatellitesChip />}
      <Pill icon="planet-outline" color="textSecondary" label="Not to scale" />
    </>
  );
}

function RocketsChip() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable accessibilityHint="Lists the flights" onPress={() => setIsSheetOpen(true)}>
        <Pill icon="list" color="rocket" label="Rockets · arcs approximate" />
      </Touchable>
      {isSheetOpen && <RocketSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function MissingSatellitesChip() {
  const satellites = useSatellites();
  const { isBusy, onPress } = useTleRetryAction();
  if (satellites.length > 0) return null;
  const label = isBusy ? 'Loading satellites…' : 'No satellite data · Retry';
  return (
    <Touchable aria-busy={isBusy} onPress={onPress}>
      <Pill icon="refresh" color="warning" label={label} />
    </Touchable>
  );
}
