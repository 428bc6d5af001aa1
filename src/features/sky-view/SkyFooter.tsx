import { type Dispatch, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import type { Observer } from '@/domain/stations/station';
import { TimeSlider } from '@/features/timeline/TimeSlider';
import type { Timeline } from '@/features/timeline/useTimeline';
import { spacing } from '@/theme/tokens';

import { SkyInfoCard } from './SkyInfoCard';
import { SkyTimeChips } from './SkyTimeChips';
import type { Interaction, InteractionEvent } from './model/interaction';
import type { CardText } from './model/selectionText';

interface SkyFooterProps {
  observer: Observer;
  timeline: Timeline;
  text: CardText;
  interaction: Interaction;
  sendEvent: Dispatch<InteractionEvent>;
  onToggleLaser: () => void;
}

export function SkyFooter({ observer, timeline, sendEvent, ...cardProps }: SkyFooterProps) {
  const insets = useSafeAreaInsets();
  const [isSliderOpen, setIsSliderOpen] = useState(false);
  const { selection, cameraMode } = cardProps.interaction;
  const isTracking = cameraMode === 'tracking';
  return (
    <View style={[styles.footer, { marginBottom: insets.bottom + spacing.md }]}>
      <View style={styles.row}>
        <View style={[styles.row, styles.chips]}>
          <SkyTimeChips
            observer={observer}
            timeline={timeline}
            isSliderOpen={isSliderOpen}
            onToggleSlider={() => setIsSliderOpen(!isSliderOpen)}
          />
        </View>
        {selection && !isSliderOpen && (
          <>
            <IconButton
              icon="locate"
              label="Keep centred"
              role="switch"
              aria-checked={isTracking}
              isFilled={isTracking}
              onPress={() =>
                sendEvent({ type: 'setCameraMode', cameraMode: isTracking ? 'manual' : 'tracking' })
              }
            />
            <IconButton
              icon="close"
              label="Clear selection"
              onPress={() => sendEvent({ type: 'clear' })}
            />
          </>
        )}
      </View>
      <SkyInfoCard {...cardProps}>
        {isSliderOpen && <TimeSlider timeline={timeline} timeZone={observer.timeZone} />}
      </SkyInfoCard>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, marginHorizontal: spacing.md, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  chips: { flex: 1, flexWrap: 'wrap-reverse' },
});
