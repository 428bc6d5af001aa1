import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { formatSkyDirection } from '@/domain/astronomy/bodyText';
import type { GeoPosition, HorizontalPosition } from '@/domain/geo/position';
import type { Observer } from '@/domain/stations/station';
import { ObserverActions } from '@/features/observer/ObserverActions';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { selectNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { formatRelativeDay, type Sighting, type SightingQuery } from './sighting';

const EVENT_TITLES = { rise: 'Rises', peak: 'Highest', set: 'Sets' };

interface SightingCardProps {
  title: string;
  /** Memoize it: the search reruns whenever its identity changes. */
  predictSighting: (query: SightingQuery) => Sighting;
  getDirection: (observer: GeoPosition) => HorizontalPosition;
}

/** Where the object is now and when it is next up, or a prompt when there is no observer. */
export function SightingCard(props: SightingCardProps) {
  const observer = useAppSelector(selectObserver);
  if (observer) return <ObserverSighting {...props} observer={observer} />;
  return (
    <Card isAccented>
      <CardHeader title={props.title} />
      <AppText variant="headline">Where are you watching from?</AppText>
      <AppText color="textSecondary">
        Choose a place to see when it is up and where to look.
      </AppText>
      <ObserverActions />
    </Card>
  );
}

function ObserverSighting({
  title,
  predictSighting,
  getDirection,
  observer,
}: SightingCardProps & { observer: Observer }) {
  const styles = useStyles();
  const nowMs = useAppSelector(selectNowMs);
  const formatter = useTimeFormatter(observer.timeZone);
  const query = useMemo(() => ({ observer, nowMs, formatter }), [observer, nowMs, formatter]);
  const { headline, detail, events } = useMemo(
    () => predictSighting(query),
    [predictSighting, query],
  );
  const zoneName = formatter.formatZoneName(events.at(0)?.timeMs ?? nowMs);

  return (
    <Card isAccented>
      <CardHeader title={title}>
        <AppText variant="caption">Now {formatSkyDirection(getDirection(observer))}</AppText>
      </CardHeader>
      <AppText variant="headline">{headline}</AppText>
      {detail !== undefined && <AppText color="textSecondary">{detail}</AppText>}
      {events.length > 0 && (
        <>
          <View style={styles.events}>
            {events.map(({ kind, timeMs, angleText }) => (
              <View accessible key={kind} style={styles.event}>
                <AppText variant="captionBold" color="textSecondary">
                  {EVENT_TITLES[kind]}
                </AppText>
                <AppText variant="heading">{formatter.formatTime(timeMs)}</AppText>
                <AppText variant="caption">{formatRelativeDay(timeMs, query)}</AppText>
                <AppText variant="caption" color="textPrimary">
                  {angleText}
                </AppText>
              </View>
            ))}
          </View>
          {zoneName !== null && <AppText variant="caption">Times are in {zoneName}.</AppText>}
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  events: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  event: { flexGrow: 1, minWidth: '28%' },
}));
