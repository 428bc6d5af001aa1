import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { GeoPosition } from '@/domain/geo/position';
import { getHeading } from '@/features/motion/attitude';
import { useAttitude } from '@/features/motion/useAttitude';

/** The true heading as a shared value, which is 0 while the device reports none. */
export function useHeading(observer: GeoPosition) {
  const headingDeg = useSharedValue(0);
  const motionStatus = useAttitude({
    observer,
    onAttitude: (attitude) => headingDeg.set(getHeading(attitude)),
  });

  useEffect(() => {
    if (motionStatus === 'unavailable') headingDeg.set(0);
  }, [motionStatus, headingDeg]);

  return { headingDeg, motionStatus };
}
