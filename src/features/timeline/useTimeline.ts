import { useEffect, useMemo, useState } from 'react';

import { useIsScreenVisible } from '@/components/useIsScreenVisible';
import { selectNowMs } from '@/state/clock';
import { selectKpBins } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';

import { getTimelineKp, type TimelineKp } from './timelineKp';
import { getStepTimeMs, LAST_STEP_INDEX } from './timelineSteps';

const PLAYBACK_INTERVAL_MS = 200;

export interface Timeline {
  stepIndex: number;
  timeMs: number;
  kp: TimelineKp;
  isPlaying: boolean;
  /** Also stops playback. */
  selectStep: (stepIndex: number) => void;
  togglePlayback: () => void;
}

/** The selected time, as an offset from the present, and the Kp forecast for it. */
export function useTimeline(): Timeline {
  const [{ stepIndex, isPlaying }, setState] = useState({ stepIndex: 0, isPlaying: false });
  const isVisible = useIsScreenVisible();
  const bins = useAppSelector(selectKpBins);
  const timeMs = useAppSelector((state) => getStepTimeMs(stepIndex, selectNowMs(state)));
  const kp = useMemo(() => getTimelineKp(bins, timeMs), [bins, timeMs]);

  useEffect(() => {
    if (!isPlaying || !isVisible) return;
    const intervalId = setInterval(() => {
      setState((state) => {
        const nextIndex = state.stepIndex + 1;
        return state.isPlaying
          ? { stepIndex: nextIndex, isPlaying: nextIndex < LAST_STEP_INDEX }
          : state;
      });
    }, PLAYBACK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isPlaying, isVisible]);

  return {
    stepIndex,
    timeMs,
    kp,
    isPlaying,
    selectStep: (newIndex) => setState({ stepIndex: newIndex, isPlaying: false }),
    togglePlayback: () =>
      setState({ stepIndex: stepIndex === LAST_STEP_INDEX ? 0 : stepIndex, isPlaying: !isPlaying }),
  };
}
