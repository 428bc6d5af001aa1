import { useMemo } from 'react';

import type { KpForecastBin } from '@/domain/forecast/types';
import type { Observer } from '@/domain/stations/station';
import type { TimeFormatter } from '@/domain/time/timeFormatter';
import { formatNight, type NightText } from '@/domain/tonight/nightText';
import { computeFollowingNights, computeTonight } from '@/domain/tonight/tonight';
import type { NightForecast } from '@/domain/tonight/types';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { selectCoarseNowMs } from '@/state/clock';
import { selectKpBins } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';

/** A night's forecast and its text, with times in the observer's zone. */
export interface FormattedNight extends NightForecast, NightText {
  timeZone: string;
  /** Null when the device's clock shows the same time. */
  zoneName: string | null;
  /** `name` with `zoneName`: "Tonight · AKST" */
  title: string;
}

/** Recomputed every 5 minutes and when a Kp value changes. */
export function useTonight({ lat, lon, timeZone }: Observer): FormattedNight {
  const nowMs = useAppSelector(selectCoarseNowMs);
  const bins = useAppSelector(selectKpBins, haveEqualKp);
  const formatter = useTimeFormatter(timeZone);
  return useMemo(
    () => addNightText(computeTonight({ lat, lon }, nowMs, bins), formatter),
    [lat, lon, nowMs, bins, formatter],
  );
}

export function useFollowingNights({ lat, lon, timeZone }: Observer): FormattedNight[] {
  const nowMs = useAppSelector(selectCoarseNowMs);
  const bins = useAppSelector(selectKpBins, haveEqualKp);
  const formatter = useTimeFormatter(timeZone);
  return useMemo(
    () =>
      computeFollowingNights({ lat, lon }, nowMs, bins).map((night) =>
        addNightText(night, formatter),
      ),
    [lat, lon, nowMs, bins, formatter],
  );
}

/** Most refreshes change only `fetchedAt`. */
function haveEqualKp(first: KpForecastBin[], second: KpForecastBin[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ startUtc, kp }, index) => startUtc === second[index].startUtc && kp === second[index].kp,
    )
  );
}

function addNightText(night: NightForecast, formatter: TimeFormatter): FormattedNight {
  const text = formatNight(night, formatter);
  const zoneName = formatter.formatZoneName(night.solarMidnightMs);
  const title = zoneName ? `${text.name} · ${zoneName}` : text.name;
  return { ...night, ...text, timeZone: formatter.timeZone, zoneName, title };
}
