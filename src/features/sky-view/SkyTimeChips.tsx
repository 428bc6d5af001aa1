import { ChipButton } from '@/components/ChipButton';
import { getSunElevation } from '@/domain/astronomy/sun';
import type { Observer } from '@/domain/stations/station';
import { isTooBrightForAurora } from '@/domain/tonight/chance';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import type { Timeline } from '@/features/timeline/useTimeline';
import { selectNowMs } from '@/state/clock';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { showNotice } from '@/state/notice';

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
      <ChipButton
        aria-label={`${timeText}. Change time`}
        aria-expanded={isSliderOpen}
        icon="time"
        label={timeText}
        trailingIcon={isSliderOpen ? 'chevron-down' : 'chevron-up'}
        onPress={onToggleSlider}
      />
      {isTooBrightForAurora(getSunElevation(observer, timeMs)) && (
        <ChipButton
          aria-label="Show tonight’s sky"
          icon="moon"
          label="Tonight"
          onPress={showDarkSky}
        />
      )}
    </>
  );
}
