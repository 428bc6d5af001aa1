import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Touchable } from '@/components/Touchable';
import { getStormLevel } from '@/domain/forecast/kp';
import type { KpForecastBin } from '@/domain/forecast/types';
import type { Observer } from '@/domain/stations/station';
import { useServices } from '@/services/ServicesContext';

import { KpPill } from '../KpPill';
import { StormPill } from '../StormPill';
import { KpChart } from './KpChart';
import { KpChartNote } from './KpChartNote';
import { KpReadout } from './KpReadout';
import { formatSlotTimes } from './chartText';
import { useKpChart } from './useKpChart';

interface KpCardProps {
  /** Not empty. */
  bins: readonly KpForecastBin[];
  observer: Observer | null;
}

/** The Kp chart under the value of the current bin, or of the bin that the user selects. */
export function KpCard({ bins, observer }: KpCardProps) {
  const { haptics } = useServices();
  const chart = useKpChart(bins, observer);
  const [selectedStartMs, setSelectedStartMs] = useState<number | null>(null);
  const { slots, currentSlot, peakBin, nowMs, formatter } = chart;
  const selectedSlot = slots.find(({ startMs }) => startMs === selectedStartMs);

  const selectSlot = (startMs: number) => {
    if (startMs !== selectedStartMs) haptics.playSelection();
    setSelectedStartMs(startMs);
  };

  return (
    <Card>
      <CardHeader title={selectedSlot ? formatSlotTimes(selectedSlot, formatter) : 'Kp now'} />
      <KpReadout bin={(selectedSlot ?? currentSlot)?.bin} nowMs={nowMs}>
        {selectedSlot ? (
          <Button
            variant="text"
            label="Now"
            aria-label="Show Kp now"
            onPress={() => setSelectedStartMs(null)}
          />
        ) : (
          peakBin && <PeakButton kp={peakBin.kp} onPress={() => selectSlot(peakBin.startUtc)} />
        )}
      </KpReadout>
      <KpChart chart={chart} selectedSlot={selectedSlot} onSelect={selectSlot} />
      <KpChartNote chart={chart} />
    </Card>
  );
}

function PeakButton({ kp, onPress }: { kp: number; onPress: () => void }) {
  const level = getStormLevel(kp);
  return (
    <Touchable accessibilityHint="Shows when the peak is expected" onPress={onPress}>
      {level === 0 ? <KpPill prefix="Peak" kp={kp} /> : <StormPill prefix="Peak" level={level} />}
    </Touchable>
  );
}
