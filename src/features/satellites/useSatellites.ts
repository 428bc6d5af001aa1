import type { Satellite } from '@/domain/satellites/satellite';
import { useAppSelector } from '@/state/hooks';
import { selectSatellites } from '@/state/satellites';

/** The satellites in orbit whose elements are at most 14 days old, re-evaluated every 5 minutes. */
export function useSatellites(): readonly Satellite[] {
  return useAppSelector(selectSatellites);
}
