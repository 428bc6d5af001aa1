import { useEffect, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { ScreenTitle } from '@/components/ScreenTitle';
import { useIsScreenVisible } from '@/components/useIsScreenVisible';
import { formatAzimuth } from '@/domain/geo/format';
import { EpochChip } from '@/features/forecast/EpochChip';
import { ForecastBadges } from '@/features/forecast/ForecastBadges';
import type { MotionStatus } from '@/features/motion/useAttitude';

/** Digits that change any faster cannot be read. */
const READOUT_INTERVAL_MS = 250;

interface CompassTitleProps {
  headingDeg: SharedValue<number>;
  motionStatus: MotionStatus;
}

/** The screen's title, under the heading or the notice that there is none. */
export function CompassTitle({ headingDeg, motionStatus }: CompassTitleProps) {
  const [headingText, setHeadingText] = useState('North is up');
  const isTracking = useIsScreenVisible() && motionStatus === 'available';

  useEffect(() => {
    if (!isTracking) return;
    const timer = setInterval(
      () => setHeadingText(`Facing ${formatAzimuth(headingDeg.get())}`),
      READOUT_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isTracking, headingDeg]);

  return (
    <ScreenTitle
      overline={motionStatus === 'unavailable' ? 'No heading sensor · north is up' : headingText}
      title="Compass"
    >
      <ForecastBadges />
      <EpochChip />
    </ScreenTitle>
  );
}
