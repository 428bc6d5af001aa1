import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AxisLabels } from '@/components/AxisLabels';
import { SLIDER_TRACK_INSET } from '@/components/StepSlider';
import { MAX_KP } from '@/domain/forecast/kp';
import { lerp } from '@/domain/math';
import { DAY_MS } from '@/domain/time/duration';
import { selectNowMs } from '@/state/clock';
import { selectKpBins } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { useTheme } from '@/theme/ThemeContext';
import { getKpColorName } from '@/theme/colors';

import {
  formatOffset,
  getTimelineOriginMs,
  getTrackFraction,
  SHORT_TERM_MS,
} from './timelineSteps';

export const MAX_BAR_HEIGHT = 30;
const MIN_BAR_HEIGHT = 2;

const AXIS_LABELS = [SHORT_TERM_MS, DAY_MS, 2 * DAY_MS, 3 * DAY_MS].map((offsetMs) => ({
  text: formatOffset(offsetMs),
  fraction: getTrackFraction(offsetMs),
}));

/** The Kp bars and the time axis behind the slider. A slider step does not render them again. */
export const KpTrack = memo(function KpTrack() {
  const { colors } = useTheme();
  const bins = useAppSelector(selectKpBins);
  const originMs = useAppSelector((state) => getTimelineOriginMs(selectNowMs(state)));

  const bars = bins
    .map(({ startUtc, endUtc, kp }) => ({
      kp,
      startPercent: 100 * getTrackFraction(startUtc - originMs),
      endPercent: 100 * getTrackFraction(endUtc - originMs),
    }))
    .filter(({ startPercent, endPercent }) => endPercent > startPercent);

  return (
    <View style={styles.track}>
      <View style={styles.bars}>
        {bars.map(({ kp, startPercent, endPercent }) => (
          <View
            key={startPercent}
            style={[
              styles.bar,
              {
                left: `${startPercent}%`,
                right: `${100 - endPercent}%`,
                height: lerp(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT, kp / MAX_KP),
                backgroundColor: colors[getKpColorName(kp)],
              },
            ]}
          />
        ))}
      </View>
      <AxisLabels labels={AXIS_LABELS} />
    </View>
  );
});

const styles = StyleSheet.create({
  track: { marginHorizontal: SLIDER_TRACK_INSET, gap: 10 },
  bars: { height: MAX_BAR_HEIGHT },
  bar: {
    position: 'absolute',
    bottom: 0,
    marginHorizontal: 0.75,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    opacity: 0.85,
  },
});
