import { CHANCE_LABELS } from './instantText';
import type { ForecastGap, NightForecast, NightStep } from './types';
import {
  formatBrightnessSuffix,
  formatLookClause,
  formatLookDirection,
  formatMoonClause,
  formatWindowTimes,
} from './windowText';
import { DAY_MS, HOUR_MS } from '../time/duration';
import type { TimeFormatter } from '../time/timeFormatter';

const MAX_UNAMBIGUOUS_LEAD_MS = 18 * HOUR_MS;

export interface NightText {
  /** "This morning", "Tonight" or "Friday night" */
  name: string;
  /** The best chance of the night, for a badge with `CHANCE_LABELS`. */
  chance: NightStep['chance'];
  /** "Go out 21:00–00:00" */
  headline: string;
  /** "Look overhead. The Moon sets at 23:40. Clouds are not included." */
  detail: string;
  /** One line for a list row: "Fair chance 23:00–01:00 · look north" */
  summary: string;
}

/** Times are in the zone of `formatter`. Naming that zone is left to the caller. */
export function formatNight(night: NightForecast, formatter: TimeFormatter): NightText {
  return { name: formatNightName(night, formatter), ...formatOutcome(night, formatter) };
}

function formatNightName(
  { period, solarMidnightMs }: NightForecast,
  formatter: TimeFormatter,
): string {
  if (period === 'later') return `${formatter.formatWeekday(solarMidnightMs - DAY_MS / 2)} night`;
  return period === 'tonight' ? 'Tonight' : 'This morning';
}

function formatOutcome(night: NightForecast, formatter: TimeFormatter): Omit<NightText, 'name'> {
  const { outcome, forecastGaps, period } = night;
  const nightSuffix = period === 'tonight' ? ' tonight' : '';
  const gapTexts = forecastGaps.map((gap) => formatGapTimes(gap, formatter));

  switch (outcome.kind) {
    case 'window': {
      const { window } = outcome;
      const timesText =
        formatDayPrefix(night, window.startMs, formatter) + formatWindowTimes(window, formatter);
      return {
        chance: window.chance,
        headline: `${window.chance === 'low' ? 'Try a camera' : 'Go out'} ${timesText}`,
        detail: [
          `${formatLookClause(window)}${formatBrightnessSuffix(window, formatter)}.`,
          `${formatMoonClause(window.moonlight, formatter)}${formatGapSuffix(gapTexts)}.`,
          'Clouds are not included.',
        ].join(' '),
        summary: joinPhrases(
          `${CHANCE_LABELS[window.chance]} ${timesText}`,
          window.direction.isOverhead ? null : `look ${formatLookDirection(window.direction)}`,
        ),
      };
    }
    case 'noDarkness':
      return {
        chance: 'none',
        headline: `Too bright${nightSuffix}`,
        detail: 'The sky does not get dark enough to see the aurora.',
        summary: joinPhrases(`Too bright${nightSuffix}`, 'no darkness'),
      };
    case 'lowActivity':
      return {
        chance: 'none',
        headline: `Unlikely${nightSuffix}`,
        detail: formatRequiredKpSentence(outcome.requiredKp),
        summary: joinPhrases(
          `Unlikely${nightSuffix}`,
          outcome.requiredKp === null ? 'oval too far away' : `needs Kp ${outcome.requiredKp}`,
        ),
      };
    case 'unknown': {
      const headline = `No forecast ${gapTexts[0]}`;
      const requiredKpSentence = formatRequiredKpSentence(outcome.requiredKp);
      const gapSuffix = formatGapSuffix(gapTexts.slice(1));
      return {
        chance: 'unknown',
        headline,
        detail: isWholeNight(forecastGaps[0])
          ? requiredKpSentence
          : `Unlikely in the hours that are forecast${gapSuffix}. ${requiredKpSentence}`,
        summary: headline,
      };
    }
  }
}

/** In 24 hours of darkness, a clock time late in the night would otherwise read as just past. */
function formatDayPrefix(
  { period, steps }: NightForecast,
  timeMs: number,
  formatter: TimeFormatter,
): string {
  const startMs = steps[0].timeMs;
  const isNextDay = formatter.formatDate(timeMs) !== formatter.formatDate(startMs);
  const isAmbiguous = isNextDay && timeMs - startMs > MAX_UNAMBIGUOUS_LEAD_MS;
  return period === 'tonight' && isAmbiguous ? 'tomorrow ' : '';
}

function joinPhrases(first: string, second: string | null): string {
  return second === null ? first : `${first} · ${second}`;
}

function formatRequiredKpSentence(requiredKp: number | null): string {
  if (requiredKp === null) return 'The oval stays too far away for a fair chance, even at Kp 9.';
  if (requiredKp === 0) return 'Even a quiet night gives a fair chance here.';
  return `A fair chance here needs Kp ${requiredKp}.`;
}

function isWholeNight({ startMs, endMs }: ForecastGap): boolean {
  return startMs === null && endMs === null;
}

/** The words after "No forecast". */
function formatGapTimes({ startMs, endMs }: ForecastGap, formatter: TimeFormatter): string {
  if (startMs === null) return endMs === null ? 'yet' : `before ${formatter.formatTime(endMs)}`;
  return endMs === null
    ? `after ${formatter.formatTime(startMs)}`
    : `for ${formatter.formatTimeRange(startMs, endMs)}`;
}

function formatGapSuffix(gapTexts: string[]): string {
  return gapTexts.length === 0 ? '' : `; there is no forecast ${gapTexts.join(' or ')}`;
}
