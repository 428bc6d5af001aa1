import { getTwilightPhase } from '@/domain/astronomy/twilight';
import type { SkySnapshot } from '@/domain/compass/skySnapshot';

/** Under the oval, most of it lies opposite the nearest edge, and its arcs show best obliquely. */
const OVERHEAD_OFFSET_DEG = 145;

/** Faces the aurora, the Sun or its glow, or else the equator, where the Moon and planets pass. */
export function getInitialAzimuth({ position, sun, aurora }: SkySnapshot): number {
  if (aurora?.advice) {
    const { isOverhead, azimuthDeg } = aurora.advice.direction;
    if (!isOverhead) return azimuthDeg;
    return aurora.nearestEdge.bearingDeg + (aurora.status === 'overhead' ? OVERHEAD_OFFSET_DEG : 0);
  }
  if (getTwilightPhase(sun.elevationDeg) !== 'night') return sun.azimuthDeg;
  return position.lat < 0 ? 0 : 180;
}
