import { memo } from 'react';
import { View } from 'react-native';

import { AxisLabels } from '@/components/AxisLabels';
import type { NightOutcome } from '@/domain/tonight/types';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';

import { formatChanceChanges, getHourLabels } from './stripText';
import type { FormattedNight } from './useTonight';

/** The last hours of a night are subdivided, so that the cells stay narrow. */
const PREFERRED_CELL_COUNT = 30;
const FILL_HEIGHTS = { low: '30%', fair: '62%', high: '100%' } as const;

interface NightStripProps {
  night: FormattedNight;
  /** `tall` has hour labels; `thin` fits a list row. */
  size: 'tall' | 'thin';
}

/**
 * The half hours of a night, each filled as high as its chance, and brightest in the best window.
 * A cell without a forecast is only an outline.
 */
export const NightStrip = memo(function NightStrip({ night, size }: NightStripProps) {
  const styles = useStyles();
  const formatter = useTimeFormatter(night.timeZone);
  const { steps, outcome } = night;
  const cellsPerStep = Math.max(1, Math.floor(PREFERRED_CELL_COUNT / steps.length));
  const cells = steps.flatMap((step) => Array.from({ length: cellsPerStep }, () => step));
  return (
    <View accessible role="img" aria-label={formatChanceChanges(steps, formatter)}>
      <View style={[styles.cells, styles[size]]}>
        {cells.map(({ timeMs, chance }, index) => (
          <View
            key={index}
            style={[styles.cell, chance === 'unknown' ? styles.outline : styles.track]}
          >
            {chance !== 'none' && chance !== 'unknown' && (
              <View
                style={[
                  styles.fill,
                  !isInBestWindow(outcome, timeMs) && styles.dimmed,
                  { height: FILL_HEIGHTS[chance] },
                ]}
              />
            )}
          </View>
        ))}
      </View>
      {size === 'tall' && <AxisLabels labels={getHourLabels(steps, formatter)} />}
    </View>
  );
});

function isInBestWindow(outcome: NightOutcome, timeMs: number): boolean {
  if (outcome.kind !== 'window') return false;
  return outcome.window.startMs <= timeMs && timeMs <= outcome.window.endMs;
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: 2 },
  tall: { height: 30 },
  thin: { height: 12 },
  cell: { flex: 1, justifyContent: 'flex-end', borderRadius: 3 },
  track: { backgroundColor: colors.surfaceMuted },
  outline: { borderWidth: 1, borderColor: addOpacity(colors.textSecondary, 0.45) },
  fill: { borderRadius: 3, backgroundColor: colors.aurora },
  dimmed: { opacity: 0.5 },
}));
