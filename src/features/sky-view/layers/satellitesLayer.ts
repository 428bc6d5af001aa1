import type { RenderContext } from '@/rendering/types';

import { createMovingPointsLayer } from './movingPointsLayer';
import { convertToWorldDirection } from '../model/localFrame';
import type { SkyLayer } from '../scene/types';

const MAX_SATELLITE_COUNT = 512;
/** Element sets give no brightness, so these are marker sizes that hold at any zoom and by day. */
const MARKER_MAGNITUDES = { sunlit: 1, shadowed: 4, limit: 6.5 };
const BLUE_COLOR_INDEX = -0.3;

export function createSatellitesLayer(context: RenderContext): SkyLayer {
  const markers = createMovingPointsLayer(context, MAX_SATELLITE_COUNT);
  return {
    object: markers.object,
    update({ satellites }) {
      const points = satellites.map((sighting) => ({
        direction: convertToWorldDirection(sighting),
        magnitude: sighting.isSunlit ? MARKER_MAGNITUDES.sunlit : MARKER_MAGNITUDES.shadowed,
        colorIndex: BLUE_COLOR_INDEX,
      }));
      markers.update({ points, limitingMagnitude: MARKER_MAGNITUDES.limit });
    },
  };
}
