import { useCallback } from 'react';

import type { SkyTarget } from '@/domain/astronomy/celestialBody';
import { getHorizontalPosition } from '@/domain/astronomy/positions';
import { selectNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';

import { SightingCard } from './SightingCard';
import { predictRiseAndSet, type SightingQuery } from './sighting';

export function RiseSetCard({ target }: { target: SkyTarget }) {
  const nowMs = useAppSelector(selectNowMs);
  const predictSighting = useCallback(
    (query: SightingQuery) => predictRiseAndSet(target, query),
    [target],
  );
  return (
    <SightingCard
      title="Rise and set"
      predictSighting={predictSighting}
      getDirection={(observer) => getHorizontalPosition(target, observer, nowMs)}
    />
  );
}
