import { View } from 'react-native';

import { AxisLabels } from '@/components/AxisLabels';
import { Button } from '@/components/Button';
import { Scrubber } from '@/components/Scrubber';
import type { Observer } from '@/domain/stations/station';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { NightStrip } from '@/features/tonight/NightStrip';
import { getHourLabels } from '@/features/tonight/stripText';
import { useTonight } from '@/features/tonight/useTonight';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';

const THUMB_SIZE = 20;
/** More 12-hour labels collide beside the button on a narrow screen. */
const MAX_LABEL_COUNT = 4;

interface NightScrubberProps {
  observer: Observer;
  timeMs: number;
  isNow: boolean;
  valueText: string;
  /** Null returns to the present. */
  onTimeChange: (timeMs: number | null) => void;
}

/** Picks one of tonight's half hours on the strip of their chances. */
export function NightScrubber({
  observer,
  timeMs,
  isNow,
  valueText,
  onTimeChange,
}: NightScrubberProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const formatter = useTimeFormatter(observer.timeZone);
  const night = useTonight(observer);
  const { steps } = night;
  // −1 until the night begins.
  const index = steps.findLastIndex((step) => step.timeMs <= timeMs);
  const thumbFraction = Math.max(0, index + 0.5) / steps.length;

  const selectStep = (nextIndex: number) => {
    if (nextIndex !== index) haptics.playSelection();
    onTimeChange(steps[nextIndex].timeMs);
  };

  return (
    <View style={styles.row}>
      <Scrubber
        label="Time tonight"
        valueText={valueText}
        index={index}
        count={steps.length}
        onIndexChange={selectStep}
        style={styles.scrubber}
      >
        <NightStrip night={night} size="thin" />
        <AxisLabels labels={getHourLabels(steps, formatter, MAX_LABEL_COUNT)} />
        <View style={[styles.thumb, { left: `${thumbFraction * 100}%` }]} />
      </Scrubber>
      <Button variant="text" label="Now" disabled={isNow} onPress={() => onTimeChange(null)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: -spacing.sm },
  scrubber: { flex: 1, minHeight: MIN_TOUCH_SIZE, marginLeft: spacing.xs, paddingTop: spacing.md },
  thumb: {
    position: 'absolute',
    top: -spacing.xs,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.accentHighlight,
  },
}));
