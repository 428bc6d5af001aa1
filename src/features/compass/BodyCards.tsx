import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { MoonPhaseIcon } from '@/components/MoonPhaseIcon';
import {
  formatIllumination,
  formatMoonAge,
  formatSkyDirection,
  TWILIGHT_LABELS,
} from '@/domain/astronomy/bodyText';
import { getMoonPhase, getMoonPhaseName } from '@/domain/astronomy/moon';
import { getTwilightPhase } from '@/domain/astronomy/twilight';
import type { SkySnapshot } from '@/domain/compass/skySnapshot';
import { spacing } from '@/theme/tokens';

const ICON_SIZE = 32;

export function BodyCards({
  snapshot: { position, timeMs, sun, moon },
}: {
  snapshot: SkySnapshot;
}) {
  const phase = useMemo(() => getMoonPhase(timeMs), [timeMs]);
  return (
    <View style={styles.row}>
      <BodyCard
        title={`Moon · ${formatIllumination(phase)}`}
        details={[formatSkyDirection(moon), formatMoonAge(phase)]}
      >
        <View accessible role="img" aria-label={getMoonPhaseName(phase.phaseAngleDeg)}>
          <MoonPhaseIcon observer={position} timeMs={timeMs} size={ICON_SIZE} />
        </View>
      </BodyCard>
      <BodyCard
        title="Sun"
        details={[formatSkyDirection(sun), TWILIGHT_LABELS[getTwilightPhase(sun.elevationDeg)]]}
      >
        <Icon name="sunny" size={ICON_SIZE} color="sun" />
      </BodyCard>
    </View>
  );
}

interface BodyCardProps {
  title: string;
  details: string[];
  /** The icon. */
  children: ReactNode;
}

function BodyCard({ title, details, children }: BodyCardProps) {
  return (
    <Card style={styles.card}>
      {children}
      <View accessible style={styles.text}>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" style={styles.detail}>
            {detail}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
  title: { fontSize: 14 },
  detail: { lineHeight: 15 },
});
