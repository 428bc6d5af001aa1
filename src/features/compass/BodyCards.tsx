import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SunOrMoonIcon } from '@/components/SunOrMoonIcon';
import {
  formatIllumination,
  formatMoonAge,
  formatSkyDirection,
  type SunOrMoon,
  TWILIGHT_LABELS,
} from '@/domain/astronomy/bodyText';
import { getMoonPhase, getMoonPhaseName } from '@/domain/astronomy/moon';
import { getTwilightPhase } from '@/domain/astronomy/twilight';
import type { SkySnapshot } from '@/domain/compass/skySnapshot';
import { spacing } from '@/theme/tokens';
import { useFontScale } from '@/theme/useFontScale';

const ICON_SIZE = 28;
/** At font scale 1. The cards stack when two do not fit in a row. */
const MIN_CARD_WIDTH = 135;

export function BodyCards({ snapshot }: { snapshot: SkySnapshot }) {
  const { timeMs, sun } = snapshot;
  const phase = useMemo(() => getMoonPhase(timeMs), [timeMs]);
  return (
    <View style={styles.row}>
      <BodyCard
        body="moon"
        snapshot={snapshot}
        title={`Moon · ${formatIllumination(phase)}`}
        spokenTitle={`Moon. ${getMoonPhaseName(phase.phaseAngleDeg)}, ${formatIllumination(phase)} lit`}
        detail={formatMoonAge(phase)}
      />
      <BodyCard
        body="sun"
        snapshot={snapshot}
        title="Sun"
        detail={TWILIGHT_LABELS[getTwilightPhase(sun.elevationDeg)]}
      />
    </View>
  );
}

interface BodyCardProps {
  body: SunOrMoon;
  snapshot: SkySnapshot;
  title: string;
  spokenTitle?: string;
  detail: string;
}

function BodyCard({ body, snapshot, title, spokenTitle = title, detail }: BodyCardProps) {
  const flexBasis = MIN_CARD_WIDTH * useFontScale();
  const directionText = formatSkyDirection(snapshot[body]);
  return (
    <Card
      accessible
      aria-label={`${spokenTitle}. ${detail}. ${directionText}`}
      style={[styles.card, { flexBasis }]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" style={styles.detail}>
            {detail}
          </AppText>
        </View>
        <SunOrMoonIcon
          body={body}
          observer={snapshot.position}
          timeMs={snapshot.timeMs}
          size={ICON_SIZE}
        />
      </View>
      <AppText variant="caption" style={styles.detail}>
        {directionText}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, gap: 0, paddingVertical: spacing.sm, paddingRight: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  title: { fontSize: 14 },
  detail: { lineHeight: 15 },
});
