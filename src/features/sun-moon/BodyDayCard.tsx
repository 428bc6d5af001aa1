import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SunOrMoonIcon } from '@/components/SunOrMoonIcon';
import {
  formatElevation,
  formatIllumination,
  formatMoonAge,
  type SunOrMoon,
} from '@/domain/astronomy/bodyText';
import { getBodyName } from '@/domain/astronomy/celestialBody';
import { getMoonPhase, getMoonPhaseName } from '@/domain/astronomy/moon';
import { getHorizontalPosition } from '@/domain/astronomy/positions';
import { isAboveHorizon, type RiseSetEvent } from '@/domain/astronomy/riseSet';
import type { BodyDay } from '@/domain/astronomy/sunMoonDay';
import { formatAzimuth } from '@/domain/geo/format';
import type { Observer } from '@/domain/stations/station';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { spacing } from '@/theme/tokens';

const ICON_SIZES = { sun: 22, moon: 36 };

interface BodyDayCardProps {
  body: SunOrMoon;
  bodyDay: BodyDay;
  observer: Observer;
  /** The instant whose Moon phase stands for the day. */
  phaseTimeMs: number;
}

/** Rise, transit and set in time order, or the all-day state with the date on which it ends. */
export function BodyDayCard({ body, bodyDay, observer, phaseTimeMs }: BodyDayCardProps) {
  const { formatTime, formatDateWithYear } = useTimeFormatter(observer.timeZone);
  const { allDay, events, transits } = bodyDay;

  const listEvents = (kind: RiseSetEvent['kind']) =>
    events
      .filter((event) => event.kind === kind)
      .map(({ timeMs }) => ({
        timeMs,
        timeText: formatTime(timeMs),
        angleText: formatAzimuth(getHorizontalPosition(body, observer, timeMs).azimuthDeg),
      }));
  const transitEntries = transits.map(({ timeMs, elevationDeg }) => ({
    timeMs,
    timeText: formatTime(timeMs),
    // Refraction shows a body that is geometrically just below the horizon.
    angleText: formatElevation(
      isAboveHorizon(body, observer, timeMs) ? Math.max(0, elevationDeg) : elevationDeg,
    ),
  }));
  const transitColumn = { title: 'Transit', entries: transitEntries };
  const columns = allDay
    ? [transitColumn]
    : [
        { title: 'Rise', entries: listEvents('rise') },
        transitColumn,
        { title: 'Set', entries: listEvents('set') },
      ];
  // In a fixed order, a set at 00:36 after a rise at 08:57 would read as the next day's.
  columns.sort((first, second) => getSortKey(first) - getSortKey(second));

  return (
    <Card role="group" aria-label={getBodyName(body)} style={styles.card}>
      <View style={styles.header}>
        <SunOrMoonIcon
          body={body}
          observer={observer}
          timeMs={phaseTimeMs}
          size={ICON_SIZES[body]}
        />
        <View style={styles.titles}>
          <AppText variant="heading" role="heading">
            {getBodyName(body)}
          </AppText>
          {body === 'moon' && <AppText variant="caption">{formatMoonPhase(phaseTimeMs)}</AppText>}
        </View>
      </View>
      <View style={styles.columns}>
        {allDay && (
          <View accessible style={styles.allDay}>
            <AppText variant="heading">
              {allDay.state === 'up' ? 'Up all day' : 'Down all day'}
            </AppText>
            {allDay.nextEvent && (
              <AppText variant="caption">
                Next {allDay.nextEvent.kind} {formatDateWithYear(allDay.nextEvent.timeMs)}
              </AppText>
            )}
          </View>
        )}
        {columns.map((column) => (
          <EventColumn key={column.title} {...column} />
        ))}
      </View>
    </Card>
  );
}

interface EventColumnProps {
  title: string;
  entries: { timeMs: number; timeText: string; angleText: string }[];
}

/** A column without an event sorts last. */
function getSortKey({ entries }: EventColumnProps): number {
  return entries.at(0)?.timeMs ?? Number.MAX_SAFE_INTEGER;
}

function EventColumn({ title, entries }: EventColumnProps) {
  const spokenText = entries.map(({ timeText, angleText }) => `${timeText}, ${angleText}`);
  return (
    <View
      accessible
      aria-label={`${title}: ${spokenText.join(' and ') || 'none this day'}`}
      style={styles.column}
    >
      <AppText variant="caption">{title}</AppText>
      {entries.map(({ timeText, angleText }) => (
        <View key={timeText}>
          <AppText variant="heading">{timeText}</AppText>
          <AppText variant="caption">{angleText}</AppText>
        </View>
      ))}
      {entries.length === 0 && (
        <AppText variant="heading" color="textSecondary">
          None
        </AppText>
      )}
    </View>
  );
}

function formatMoonPhase(timeMs: number): string {
  const phase = getMoonPhase(timeMs);
  const phaseName = getMoonPhaseName(phase.phaseAngleDeg);
  return `${phaseName} · ${formatIllumination(phase)} lit · ${formatMoonAge(phase)}`;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, minWidth: '31%' },
  allDay: { flexGrow: 2, minWidth: '65%', justifyContent: 'flex-end' },
});
