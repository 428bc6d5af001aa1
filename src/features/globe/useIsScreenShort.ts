import { useWindowDimensions } from 'react-native';

import { useFontScale } from '@/theme/useFontScale';

/** In points, at a font scale of 1. */
const MIN_REGULAR_HEIGHT = 640;

/** True when the header and the card leave too little room for overlays on the globe. */
export function useIsScreenShort(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_REGULAR_HEIGHT;
}
