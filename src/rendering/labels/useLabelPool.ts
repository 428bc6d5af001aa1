import { useState } from 'react';

import { useFontScale } from '@/theme/useFontScale';

import { LabelPool } from './LabelPool';
import type { LabelCapacities } from './layOutLabels';

/** One pool for the life of the component, at the font scale in force when it mounts. */
export function useLabelPool(capacities: LabelCapacities): LabelPool {
  const fontScale = useFontScale();
  const [pool] = useState(() => new LabelPool(capacities, fontScale));
  return pool;
}
