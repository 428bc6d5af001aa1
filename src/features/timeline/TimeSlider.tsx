import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { StepSlider } from '@/components/StepSlider';
import { Touchable } from '@/components/Touchable';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { KpTrack, MAX_BAR_HEIGHT } from './KpTrack';
import { formatOffset, getStepOffsetMs, LAST_STEP_INDEX } from './timelineSteps';
import type { Timeline } from './useTimeline';

interface TimeSliderProps {
  timeline: Timeline;
  /** Defaults to the device's. */
  timeZone?: string;
}

export function TimeSlider({ timeline, timeZone }: TimeSliderProps) {
  const { stepIndex, timeMs, isPlaying, selectStep, togglePlayback } = timeline;
  const { formatDateTime, formatZoneName } = useTimeFormatter(timeZone);
  const timeText = [formatDateTime(timeMs), formatZoneName(timeMs)].filter(Boolean).join(' ');

  return (
    <View>
      <KpTrack />
      <View style={styles.slider}>
        <StepSlider
          label="Forecast time"
          valueText={timeText}
          value={stepIndex}
          min={0}
          max={LAST_STEP_INDEX}
          onValueChange={selectStep}
        />
      </View>
      <View style={styles.controls}>
        <Touchable aria-label={isPlaying ? 'Pause' : 'Play forecast'} onPress={togglePlayback}>
          <Icon name={isPlaying ? 'pause-circle' : 'play-circle'} size={32} color="accent" />
        </Touchable>
        <View style={styles.time}>
          <AppText variant="label" style={styles.timeText}>
            {timeText}
          </AppText>
          {stepIndex > 0 && (
            <AppText variant="caption">{formatOffset(getStepOffsetMs(stepIndex))}</AppText>
          )}
        </View>
        <Button
          variant="text"
          label="Now"
          disabled={stepIndex === 0}
          style={styles.nowButton}
          onPress={() => selectStep(0)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: MAX_BAR_HEIGHT + spacing.xs - MIN_TOUCH_SIZE / 2,
  },
  controls: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs },
  time: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 6,
  },
  timeText: { flexShrink: 1, textAlign: 'center' },
  nowButton: { justifyContent: 'flex-end', paddingHorizontal: 0 },
});
