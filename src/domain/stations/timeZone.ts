import lookUpTimeZone from '@photostructure/tz-lookup';

import type { GeoPosition } from '../geo/position';

/** The IANA zone at a position; at sea, an "Etc/GMT" zone. Throws for a position out of range. */
export function findTimeZone({ lat, lon }: GeoPosition): string {
  return lookUpTimeZone(lat, lon);
}
