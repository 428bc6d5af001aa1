import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import type { Observer } from '@/domain/stations/station';
import { useRetryAction } from '@/features/forecast/useRetryAction';
import { ObserverActions } from '@/features/observer/ObserverActions';
import { TimeSlider } from '@/features/timeline/TimeSlider';
import type { Timeline } from '@/features/timeline/useTimeline';
import { selectIsOffline } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';
import { spacing } from '@/theme/tokens';

import { GlobeHeadline } from './GlobeHeadline';
import { TonightLine } from './TonightLine';
import type { GlobeInput } from './scene/types';

interface GlobeCardProps {
  input: GlobeInput;
  timeline: Timeline;
  onPickObserver: (observer: Observer) => void;
}

/** The answer and the time slider. It scrolls when the screen is too short for it. */
export function GlobeCard({ input, timeline, onPickObserver }: GlobeCardProps) {
  const tabBarHeight = useBottomTabBarHeight();
  const observer = useAppSelector(selectObserver);
  const hasForecast = input.kp.coverage !== 'none';
  const headline = <GlobeHeadline input={input} observer={observer} />;

  return (
    <Card isAccented style={[styles.card, { marginBottom: tabBarHeight + spacing.sm }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {observer && hasForecast ? (
          <Touchable
            accessibilityHint={`Shows the details for ${observer.name}`}
            onPress={() => onPickObserver(observer)}
          >
            {headline}
            <TonightLine observer={observer} />
          </Touchable>
        ) : (
          headline
        )}
        {hasForecast ? !observer && <ObserverActions /> : <RetryButton />}
        <TimeSlider timeline={timeline} timeZone={observer?.timeZone} />
      </ScrollView>
    </Card>
  );
}

function RetryButton() {
  const isOffline = useAppSelector(selectIsOffline);
  const retryAction = useRetryAction();
  return isOffline && <Button variant="secondary" icon="refresh" {...retryAction} />;
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginHorizontal: spacing.md, padding: 0 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
