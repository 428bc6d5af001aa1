import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

/** The factor by which `AppText` scales its text. The system's can exceed 3. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
