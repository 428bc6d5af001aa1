import { getTwilightPhase } from '@/domain/astronomy/twilight';
import type { SkySnapshot } from '@/domain/compass/skySnapshot';

/** Arcs that pass overhead are best seen obliquely, where they descend towards the horizon. */
const OVERHEAD_OFFSET_DEG = 50;

/** Faces the aurora, the Sun or its glow, or else the equator, where the Moon and planets pass. */
export function getInitialAzimuth({ position, sun, aurora }: SkySnapshot): number {
  const polewardDeg = position.lat < 0 ? 180 : 0;
  const direction = aurora?.advice?.direction;
  if (direction)
    return direction.isOverhead ? polewardDeg - OVERHEAD_OFFSET_DEG : direction.azimuthDeg;
  return getTwilightPhase(sun.elevationDeg) === 'night' ? polewardDeg + 180 : sun.azimuthDeg;
}
