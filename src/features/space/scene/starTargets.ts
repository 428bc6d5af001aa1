import { rotateVector, type RotationMatrix } from '@/domain/astronomy/frames';
import { scaleVector } from '@/domain/geo/vector';
import { getBrightStar } from '@/domain/stars/brightStars';
import { getJ2000Direction } from '@/domain/stars/star';
import { formatStarName } from '@/domain/stars/starNames';

import type { SpaceTarget } from './types';

/** Down to about magnitude 3. With fainter ones, nearly any tap beside the Earth would hit a star. */
const STAR_COUNT = 170;
/** In Earth radii: far enough to show no parallax. */
const STAR_DISTANCE = 1e9;

export function listStarTargets(j2000ToWorld: RotationMatrix): SpaceTarget[] {
  return Array.from({ length: STAR_COUNT }, (_, index) => {
    const star = getBrightStar(index);
    return {
      id: `star ${index}`,
      object: { kind: 'star', star },
      position: scaleVector(rotateVector(j2000ToWorld, getJ2000Direction(star)), STAR_DISTANCE),
      radius: 0,
      text: formatStarName(star),
      variant: 'star',
    };
  });
}
