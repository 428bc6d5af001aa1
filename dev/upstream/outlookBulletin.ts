import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { getStormLevel, KP_BIN_MS } from '@/domain/forecast/kp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';

import type { KpSeries } from './kpSeries';

// NOAA issues the bulletin at 00:30 and 12:30 UTC.
const ISSUE_INTERVAL_MS = 12 * HOUR_MS;
const ISSUE_OFFSET_MS = 30 * MINUTE_MS;

/** The bulletin's table has no gaps, so bins outside the series get this value. */
const BACKGROUND_KP = 2;

const STORM_NAMES = ['Minor', 'Moderate', 'Strong', 'Severe', 'Extreme'];
const BIN_OFFSETS_MS = Array.from({ length: DAY_MS / KP_BIN_MS }, (_, index) => index * KP_BIN_MS);

/** The latest bulletin issued by `nowMs`, in NOAA's layout, with the Kp values of `series`. */
export function formatOutlook(series: KpSeries, nowMs: number): string {
  const issuedMs = nowMs - ((nowMs - ISSUE_OFFSET_MS) % ISSUE_INTERVAL_MS);
  const daysMs = [0, 1, 2].map((dayIndex) => issuedMs - (issuedMs % DAY_MS) + dayIndex * DAY_MS);
  const getKp = (startMs: number) => series.get(startMs) ?? BACKGROUND_KP;

  const peakMs = daysMs
    .flatMap((dayMs) => BIN_OFFSETS_MS.map((offsetMs) => dayMs + offsetMs))
    .reduce((bestMs, startMs) => (getKp(startMs) > getKp(bestMs) ? startMs : bestMs));
  const peakLevel = getStormLevel(getKp(peakMs));
  const peakScale = peakLevel > 0 ? `NOAA Scale\nG${peakLevel}` : 'below NOAA\nScale levels';

  const period = `${formatUtc(daysMs[0], 'MMM DD')}-${formatUtc(daysMs[2], 'MMM DD YYYY')}`;
  const dayLabels = daysMs.map((dayMs) => formatUtc(dayMs, 'MMM DD'));
  const kpRows = BIN_OFFSETS_MS.map((offsetMs) =>
    formatRow(
      `${formatUtc(offsetMs, 'HH')}-${formatUtc(offsetMs + KP_BIN_MS, 'HH')}UT`,
      daysMs.map((dayMs) => formatKpCell(getKp(dayMs + offsetMs))),
    ),
  );

  return `:Product: 3-Day Forecast
:Issued: ${formatUtc(issuedMs, 'YYYY MMM DD HHmm')} UTC
# Sample data for the development of Ovalis
#
A. NOAA Geomagnetic Activity Observation and Forecast

The greatest expected 3 hr Kp for ${period} is ${getKp(peakMs).toFixed(2)} (${peakScale}).

NOAA Kp index breakdown ${period}

${formatRow('', dayLabels)}
${kpRows.join('\n')}

Rationale: ${formatRationale(peakLevel, peakMs)}

B. NOAA Solar Radiation Activity Observation and Forecast

Solar radiation stayed below the S-scale storm thresholds over the past
24 hours.

Solar Radiation Storm Forecast for ${period}

${formatRow('', dayLabels)}
${formatRow('S1 or greater', ['5%', '5%', '1%'])}

Rationale: Solar radiation storms of S1 (Minor) or greater are unlikely
on all three days.

C. NOAA Radio Blackout Activity and Forecast

There was no radio blackout over the past 24 hours.

Radio Blackout Forecast for ${period}

${formatRow('', dayLabels)}
${formatRow('R1-R2', ['25%', '25%', '20%'])}
${formatRow('R3 or greater', ['5%', '5%', '1%'])}

Rationale: Isolated M-class flares bring a chance of R1-R2
(Minor-Moderate) radio blackouts through ${formatUtc(daysMs[2], 'DD MMM')}.
`;
}

function formatRationale(peakLevel: number, peakMs: number): string {
  if (peakLevel === 0) {
    return 'No geomagnetic storm is expected. The solar wind should stay\nnear background levels.';
  }
  return `G${peakLevel} (${STORM_NAMES[peakLevel - 1]}) geomagnetic storming is likely on ${formatUtc(peakMs, 'DD MMM')} as a
coronal mass ejection arrives. Activity should ease as it passes.`;
}

function formatKpCell(kp: number): string {
  const level = getStormLevel(kp);
  return level > 0 ? `${kp.toFixed(2)} (G${level})` : kp.toFixed(2);
}

function formatRow(label: string, cells: string[]): string {
  return [label, ...cells].map((cell) => cell.padEnd(15)).join('');
}

function formatUtc(timeMs: number, format: string): string {
  return moment.utc(timeMs).format(format);
}
