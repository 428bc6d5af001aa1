import type { GeoPosition } from '@/domain/geo/position';
import { convertFromCgmPosition, convertToCgmPosition } from '@/domain/magnetic/cgm';
import { getEpochYear } from '@/domain/magnetic/epoch';
import { getCgmLongitude, getSunMagneticLongitude } from '@/domain/magnetic/magneticLocalTime';

/** From above this CGM latitude the whole oval is in view, and its far side shows its height. */
const VIEW_CGM_LAT = 51;

/** The point below the camera: on the observer's magnetic meridian, or at northern midnight. */
export function getHomePosition(observer: GeoPosition | null, timeMs: number): GeoPosition {
  const epochYear = getEpochYear(timeMs);
  const { cgmLat, cgmLon } = observer
    ? convertToCgmPosition(observer, epochYear)
    : { cgmLat: 90, cgmLon: getCgmLongitude(0, getSunMagneticLongitude(timeMs, epochYear)) };
  return convertFromCgmPosition(
    { cgmLat: cgmLat < 0 ? -VIEW_CGM_LAT : VIEW_CGM_LAT, cgmLon },
    epochYear,
  );
}
