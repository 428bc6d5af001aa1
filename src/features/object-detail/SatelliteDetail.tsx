import { useCallback } from 'react';

import { ScreenTitle } from '@/components/ScreenTitle';
import { getSatelliteLink } from '@/domain/links';
import { convertToLookAngles, getSatelliteState } from '@/domain/satellites/positions';
import type { Satellite } from '@/domain/satellites/satellite';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { useSatellites } from '@/features/satellites/useSatellites';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';

import { FactsCard } from './FactsCard';
import { ObjectActions } from './ObjectActions';
import { SightingCard } from './SightingCard';
import { UntrackedSatellite } from './UntrackedSatellite';
import { listSatelliteFacts } from './facts';
import { GroundTrackMap } from './pictures/GroundTrackMap';
import { predictPass, type SightingQuery } from './sighting';
import { useLiveTimeMs } from './useLiveTimeMs';

export function SatelliteDetail({ noradId }: { noradId: number }) {
  const satellite = useSatellites().find((candidate) => candidate.noradId === noradId);
  return satellite ? (
    <TrackedSatellite satellite={satellite} />
  ) : (
    <UntrackedSatellite noradId={noradId} />
  );
}

function TrackedSatellite({ satellite }: { satellite: Satellite }) {
  const { noradId, name, epochMs } = satellite;
  const units = useAppSelector(selectUnits);
  const { formatDateTime } = useTimeFormatter();
  const predictSighting = useCallback(
    (query: SightingQuery) => predictPass(satellite, query),
    [satellite],
  );
  const state = getSatelliteState(satellite, useLiveTimeMs());
  if (!state) return <UntrackedSatellite noradId={noradId} />;

  return (
    <>
      <ScreenTitle overline="Satellite" title={name} />
      <GroundTrackMap satellite={satellite} position={state} />
      <SightingCard
        title="Next pass"
        predictSighting={predictSighting}
        getDirection={(observer) => convertToLookAngles(state.vectorKm, observer)}
      />
      <ObjectActions object={{ kind: 'satellite', noradId }} link={getSatelliteLink(noradId)} />
      <FactsCard
        title="Right now"
        facts={listSatelliteFacts(satellite, state, units)}
        footnote={`Predicted from its orbit on ${formatDateTime(epochMs)}.`}
      />
    </>
  );
}
