import type { RenderContext } from '@/rendering/types';

import { createMovingPointsLayer } from './movingPointsLayer';
import { convertToWorldDirection } from '../model/localFrame';
import type { SkyLayer } from '../scene/types';
import { isSatelliteProminent } from '../scene/visibility';

const MAX_SATELLITE_COUNT = 512;
/** Element sets give no brightness, so these are marker sizes that hold at any zoom and by day. */
const MARKER_MAGNITUDES = { prominent: 1, faint: 4.5, limit: 6.5 };
const BLUE_COLOR_INDEX = -0.3;

export function createSatellitesLayer(context: RenderContext): SkyLayer {
  const markers = createMovingPointsLayer(context, MAX_SATELLITE_COUNT);
  return {
    object: markers.object,
    update({ satellites }) {
      const points = satellites.map((sighting) => ({
        direction: convertToWorldDirection(sighting),
        magnitude: isSatelliteProminent(sighting)
          ? MARKER_MAGNITUDES.prominent
          : MARKER_MAGNITUDES.faint,
        colorIndex: BLUE_COLOR_INDEX,
      }));
      markers.update({ points, limitingMagnitude: MARKER_MAGNITUDES.limit });
    },
  };
}
