import type { CelestialBody } from './astronomy/celestialBody';
import type { Star } from './stars/star';

/** Anything that can be picked in a 3D view. It is serializable, for use as a route parameter. */
export type SkyObject =
  | { kind: 'body'; body: CelestialBody }
  | { kind: 'star'; star: Star }
  | { kind: 'satellite'; noradId: number }
  | { kind: 'rocket'; rocketId: string };
