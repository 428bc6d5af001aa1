import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SUN_AND_MOON } from '@/domain/astronomy/bodyText';
import { computeSunMoonDay } from '@/domain/astronomy/sunMoonDay';
import type { Observer } from '@/domain/stations/station';
import {
  type CalendarDate,
  getCalendarDate,
  getDayRange,
  getTimeAtHour,
} from '@/domain/time/calendar';
import { HOUR_MS } from '@/domain/time/duration';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { selectCoarseNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

import { BodyDayCard } from './BodyDayCard';
import { DarkHoursCard } from './DarkHoursCard';
import { DateStepper } from './DateStepper';
import { ElevationChart } from './ElevationChart';

/** One calendar day in the zone of `observer`. It follows today until the user picks a date. */
export function SunMoonContent({ observer }: { observer: Observer }) {
  const { lat, lon, timeZone } = observer;
  const nowMs = useAppSelector(selectCoarseNowMs);
  const today = getCalendarDate(nowMs, timeZone);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const date = selectedDate ?? today;

  const { startMs, endMs } = getDayRange(date, timeZone);
  const day = useMemo(
    () => computeSunMoonDay({ lat, lon }, { startMs, endMs }),
    [lat, lon, startMs, endMs],
  );

  const noonMs = getTimeAtHour(date, 12, timeZone);
  const zoneName = useTimeFormatter(timeZone).formatZoneName(noonMs);
  const zoneText = zoneName ? `Times in ${zoneName}` : 'Local time';
  const hourCount = (endMs - startMs) / HOUR_MS;

  return (
    <>
      <ScreenTitle
        overline={hourCount === 24 ? zoneText : `${zoneText} · ${hourCount}-hour day`}
        title="Sun & Moon"
      >
        {date !== today && (
          <Button
            variant="text"
            label="Today"
            onPress={() => setSelectedDate(null)}
            style={styles.todayButton}
          />
        )}
      </ScreenTitle>
      <DateStepper date={date} today={today} onDateChange={setSelectedDate} />
      <ElevationChart observer={observer} date={date} day={day} />
      <DarkHoursCard day={day} timeZone={timeZone} />
      {SUN_AND_MOON.map((body) => (
        <BodyDayCard
          key={body}
          body={body}
          bodyDay={day[body]}
          observer={observer}
          phaseTimeMs={date === today ? nowMs : noonMs}
        />
      ))}
    </>
  );
}

// The button adds no height to the title, so the stepper stays under the finger when it appears.
const styles = StyleSheet.create({ todayButton: { marginVertical: -spacing.sm } });
