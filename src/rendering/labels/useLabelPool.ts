import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/tokens';

import { LabelPool } from './LabelPool';
import type { LabelCapacities } from './layOutLabels';

/** One pool for the life of the component, at the font scale in force when it mounts. */
export function useLabelPool(capacities: LabelCapacities): LabelPool {
  const { fontScale } = useWindowDimensions();
  const [pool] = useState(() => new LabelPool(capacities, Math.min(fontScale, MAX_FONT_SCALE)));
  return pool;
}
