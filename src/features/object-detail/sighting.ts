import { formatElevation } from '@/domain/astronomy/bodyText';
import type { SkyTarget } from '@/domain/astronomy/celestialBody';
import { getHorizontalPosition } from '@/domain/astronomy/positions';
import {
  findNextRiseSetEvent,
  findRiseSetEvents,
  findTransits,
  isAboveHorizon,
} from '@/domain/astronomy/riseSet';
import { formatAzimuth } from '@/domain/geo/format';
import type { GeoPosition } from '@/domain/geo/position';
import {
  findNextPass,
  findVisiblePass,
  PASS_SEARCH_DAYS,
  type PassPoint,
  type PassVisibility,
  type SatellitePass,
} from '@/domain/satellites/passes';
import type { Satellite } from '@/domain/satellites/satellite';
import { addDays, getCalendarDate } from '@/domain/time/calendar';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import type { TimeFormatter } from '@/domain/time/timeFormatter';

/** Longer than a lunar day, so that the Moon's next transit is always within it. */
const RISE_SET_SEARCH_MS = 26 * HOUR_MS;

const VISIBILITY_TEXTS: Record<PassVisibility, string> = {
  visible:
    'Visible: sunlit against a dark sky. Small or distant satellites need binoculars or a telescope.',
  tooLow: 'Not visible: it stays too close to the horizon.',
  skyTooBright: 'Not visible: the sky is too bright.',
  inEarthShadow: 'Not visible: it is in Earth’s shadow.',
};

export interface SightingEvent {
  kind: 'rise' | 'peak' | 'set';
  timeMs: number;
  /** The elevation of a peak, otherwise the azimuth. */
  angleText: string;
}

/** When an object is next in the observer's sky. */
export interface Sighting {
  headline: string;
  detail?: string;
  /** In time order, with at most one of each kind. */
  events: SightingEvent[];
}

export interface SightingQuery {
  observer: GeoPosition;
  nowMs: number;
  formatter: TimeFormatter;
}

/** "today", "tomorrow" or "Thu 21 Oct". */
export function formatRelativeDay(timeMs: number, { nowMs, formatter }: SightingQuery): string {
  const today = getCalendarDate(nowMs, formatter.timeZone);
  const date = getCalendarDate(timeMs, formatter.timeZone);
  if (date === today) return 'today';
  return date === addDays(today, 1) ? 'tomorrow' : formatter.formatDate(timeMs);
}

function formatEventTime(timeMs: number, query: SightingQuery): string {
  return `${formatRelativeDay(timeMs, query)} at ${query.formatter.formatTime(timeMs)}`;
}

function createEvent(kind: SightingEvent['kind'], point: PassPoint): SightingEvent {
  const angleText =
    kind === 'peak' ? formatElevation(point.elevationDeg) : formatAzimuth(point.azimuthDeg);
  return { kind, timeMs: point.timeMs, angleText };
}

export function predictRiseAndSet(target: SkyTarget, query: SightingQuery): Sighting {
  const { observer, nowMs, formatter } = query;
  const endMs = nowMs + RISE_SET_SEARCH_MS;
  const crossings = findRiseSetEvents(target, observer, nowMs, endMs).slice(0, 2);
  const peaks = findTransits(target, observer, nowMs, endMs)
    .slice(0, 1)
    .map(({ timeMs }) => ({ kind: 'peak' as const, timeMs }));
  const events = [...crossings, ...peaks]
    .sort((a, b) => a.timeMs - b.timeMs)
    .map(({ kind, timeMs }) =>
      createEvent(kind, { timeMs, ...getHorizontalPosition(target, observer, timeMs) }),
    );

  const isUp = isAboveHorizon(target, observer, nowMs);
  if (crossings.length > 0) {
    const headline = `${isUp ? 'Sets' : 'Rises'} ${formatEventTime(crossings[0].timeMs, query)}`;
    return { headline, events };
  }
  const nextEvent = findNextRiseSetEvent(target, observer, nowMs);
  const verb = isUp ? 'set' : 'rise';
  return {
    headline: isUp ? 'Up all day' : 'Down all day',
    detail: nextEvent
      ? `It next ${verb}s on ${formatter.formatDateWithYear(nextEvent.timeMs)}.`
      : `From here it does not ${verb} all year.`,
    events: isUp ? events : [],
  };
}

function formatVisibility(satellite: Satellite, pass: SatellitePass, query: SightingQuery): string {
  const text = VISIBILITY_TEXTS[pass.visibility];
  if (pass.visibility === 'visible' || !pass.set) return text;
  const range = { startMs: pass.set.timeMs, endMs: query.nowMs + DAY_MS };
  const peak = findVisiblePass(satellite, query.observer, range)?.peak;
  return peak
    ? `${text} A visible pass follows ${formatEventTime(peak.timeMs, query)}, ${formatElevation(peak.elevationDeg)}.`
    : `${text} No pass is visible in the next 24 hours.`;
}

export function predictPass(satellite: Satellite, query: SightingQuery): Sighting {
  const pass = findNextPass(satellite, query.observer, query.nowMs);
  if (pass.kind !== 'pass') {
    const isUp = pass.kind === 'alwaysUp';
    return {
      headline: isUp ? 'Always up' : 'Never rises',
      detail: `From here it stays ${isUp ? 'above' : 'below'} the horizon for at least the next ${PASS_SEARCH_DAYS} days.`,
      events: [],
    };
  }
  return {
    headline: pass.rise ? `Rises ${formatEventTime(pass.rise.timeMs, query)}` : 'Passing now',
    detail: formatVisibility(satellite, pass, query),
    events: (['rise', 'peak', 'set'] as const).flatMap((kind) => {
      const point = pass[kind];
      return point ? createEvent(kind, point) : [];
    }),
  };
}
