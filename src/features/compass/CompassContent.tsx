import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsScreenVisible } from '@/components/useIsScreenVisible';
import { useScrollContentStyle } from '@/components/useScrollContentStyle';
import type { Observer } from '@/domain/stations/station';
import { OfflineBanner } from '@/features/forecast/OfflineBanner';
import { selectNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

import { AdviceCard } from './AdviceCard';
import { BodyCards } from './BodyCards';
import { CompassDial } from './CompassDial';
import { CompassTitle } from './CompassTitle';
import { DialLegend } from './DialLegend';
import { useHeading } from './useHeading';
import { useSkySnapshot } from './useSkySnapshot';

const MIN_DIAL_SIZE = 240;
const MIN_FULL_LAYOUT_HEIGHT = 730;

interface CompassContentProps {
  observer: Observer;
  /** Shown last, or first on a screen too short to show everything. */
  tiles?: ReactNode;
}

/** The dial takes the height that the title and the cards leave. */
export function CompassContent({ observer, tiles }: CompassContentProps) {
  const contentStyle = useScrollContentStyle();
  const isShortScreen = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const [dialSize, setDialSize] = useState(MIN_DIAL_SIZE);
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
      <View
        style={styles.dialArea}
        onLayout={({ nativeEvent: { layout } }) =>
          setDialSize(Math.max(MIN_DIAL_SIZE, Math.floor(Math.min(layout.width, layout.height))))
        }
      >
        <CompassDial snapshot={snapshot} headingDeg={headingDeg} size={dialSize} />
        {snapshot.aurora && <DialLegend aurora={snapshot.aurora} />}
      </View>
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
  dialArea: { flexGrow: 1, justifyContent: 'center', minHeight: MIN_DIAL_SIZE },
});
