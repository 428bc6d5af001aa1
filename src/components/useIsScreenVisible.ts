import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from './useIsAppActive';

/** Frame loops, sensors and animations run only while this is true. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppActive() && isFocused;
}
