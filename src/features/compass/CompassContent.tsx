import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenVisible } from '@/components/useIsScreenVisible';
import { useScrollContentStyle } from '@/components/useScrollContentStyle';
import type { Observer } from '@/domain/stations/station';
import { OfflineBanner } from '@/features/forecast/OfflineBanner';
import { selectNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

import { AdviceCard } from './AdviceCard';
import { BodyCards } from './BodyCards';
import { CompassTitle } from './CompassTitle';
import { DialArea } from './DialArea';
import { useHeading } from './useHeading';
import { useSkySnapshot } from './useSkySnapshot';

const MIN_DIAL_SIZE = 240;
/** With less height between the safe area insets, the screen has to scroll. */
const MIN_FULL_LAYOUT_HEIGHT = 700;
const SHORT_SCREEN_DIAL_RATIO = 0.41;

interface CompassContentProps {
  observer: Observer;
  /** Shown last, or first on a screen too short to show everything. */
  tiles?: ReactNode;
}

export function CompassContent({ observer, tiles }: CompassContentProps) {
  const contentStyle = useScrollContentStyle();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const isShortScreen = safeHeight < MIN_FULL_LAYOUT_HEIGHT;
  const { headingDeg, motionStatus } = useHeading(observer);

  // A hidden tab stays mounted, and keeps its last time instead of recomputing the sky.
  const isVisible = useIsScreenVisible();
  const nowMs = useAppSelector(selectNowMs, (lastMs, nextMs) => !isVisible || lastMs === nextMs);
  const [selectedTimeMs, setSelectedTimeMs] = useState<number | null>(null);
  const snapshot = useSkySnapshot(observer, Math.max(nowMs, selectedTimeMs ?? nowMs));

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, contentStyle]}>
      <CompassTitle headingDeg={headingDeg} motionStatus={motionStatus} />
      <OfflineBanner />
      {isShortScreen && tiles}
      <DialArea
        snapshot={snapshot}
        headingDeg={headingDeg}
        minSize={isShortScreen ? SHORT_SCREEN_DIAL_RATIO * safeHeight : MIN_DIAL_SIZE}
      />
      <AdviceCard
        observer={observer}
        snapshot={snapshot}
        isNow={snapshot.timeMs === nowMs}
        onTimeChange={setSelectedTimeMs}
      />
      <BodyCards snapshot={snapshot} />
      {!isShortScreen && tiles}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
});
