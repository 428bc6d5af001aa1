import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { getSunElevation } from '@/domain/astronomy/sun';
import type { Observer } from '@/domain/stations/station';
import { isTooBrightForAurora } from '@/domain/tonight/chance';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import type { Timeline } from '@/features/timeline/useTimeline';
import { selectNowMs } from '@/state/clock';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { showNotice } from '@/state/notice';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

import { findDarkSkyStep } from './model/darkSkyStep';

interface SkyTimeChipsProps {
  observer: Observer;
  timeline: Timeline;
  isSliderOpen: boolean;
  onToggleSlider: () => void;
}

/** The sky's time, which opens the slider, and by day a shortcut to the dark sky. */
export function SkyTimeChips({
  observer,
  timeline,
  isSliderOpen,
  onToggleSlider,
}: SkyTimeChipsProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const nowMs = useAppSelector(selectNowMs);
  const { formatTime, formatWeekday, formatZoneName } = useTimeFormatter(observer.timeZone);
  const { timeMs, stepIndex, selectStep } = timeline;
  const dayText = stepIndex === 0 ? 'Now' : formatWeekday(timeMs);
  const timeText = [dayText, formatTime(timeMs), formatZoneName(timeMs)].join(' ').trim();

  const showDarkSky = () => {
    const darkStepIndex = findDarkSkyStep(observer, nowMs);
    if (darkStepIndex !== null) selectStep(darkStepIndex);
    else
      dispatch(
        showNotice('It stays light here tonight. Turn off Sky colour in Layers to see the stars.'),
      );
  };

  return (
    <>
      <Touchable
        aria-label={`${timeText}. Change time`}
        aria-expanded={isSliderOpen}
        style={styles.chip}
        onPress={onToggleSlider}
      >
        <Icon name="time" size={15} color="accent" />
        <AppText variant="label" style={styles.text}>
          {timeText}
        </AppText>
        <Icon name={isSliderOpen ? 'chevron-down' : 'chevron-up'} size={14} color="textSecondary" />
      </Touchable>
      {isTooBrightForAurora(getSunElevation(observer, timeMs)) && (
        <Touchable aria-label="Show tonight’s sky" style={styles.chip} onPress={showDarkSky}>
          <Icon name="moon" size={15} color="accent" />
          <AppText variant="label" style={styles.text}>
            Tonight
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: addOpacity(colors.accent, 0.34),
    backgroundColor: addOpacity(colors.surface, 0.85),
  },
  text: { fontSize: 14 },
}));
