import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { getSunElevation } from '@/domain/astronomy/sun';
import { getTwilightPhase } from '@/domain/astronomy/twilight';
import type { AllSkyCamera, CameraWithDistance } from '@/domain/cameras/cameras';
import { formatDistance } from '@/domain/geo/format';
import { formatInstantHeadline } from '@/domain/tonight/instantText';
import { useLinks } from '@/features/app-shell/useLinks';
import { ChancePill } from '@/features/tonight/ChancePill';
import { useVisibilityStatus } from '@/features/tonight/useVisibilityStatus';
import { selectCoarseNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { spacing } from '@/theme/tokens';

const TWILIGHT_PILL = { label: 'Twilight', icon: 'contrast', color: 'info' } as const;
const DARK_PILL = { label: 'Dark', icon: 'moon', color: 'moon' } as const;
const DARKNESS_PILLS = {
  day: { label: 'Daylight', icon: 'sunny', color: 'sun' },
  civil: TWILIGHT_PILL,
  nautical: TWILIGHT_PILL,
  astronomical: DARK_PILL,
  night: DARK_PILL,
} as const;

export function CameraRow({ camera }: { camera: AllSkyCamera | CameraWithDistance }) {
  const { openUrl } = useLinks();
  const units = useAppSelector(selectUnits);
  const phase = getTwilightPhase(getSunElevation(camera, useAppSelector(selectCoarseNowMs)));
  const instant = useVisibilityStatus(camera);
  const facts = [
    camera.region,
    'distanceKm' in camera && `${formatDistance(camera.distanceKm, units)} away`,
    camera.lensType === 'wideAngle' && 'Wide-angle lens',
  ];

  return (
    <Touchable
      role="link"
      accessibilityHint="Opens the camera in your browser"
      onPress={() => openUrl(camera.url)}
      style={styles.row}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="heading">{camera.label}</AppText>
            <AppText variant="caption" color="textPrimary">
              {facts.filter(Boolean).join(' · ')}
            </AppText>
            <AppText variant="caption">
              {[camera.operator, camera.caveat].filter(Boolean).join(' · ')}
            </AppText>
          </View>
          <Icon name="open-outline" color="accent" />
        </View>
        <View style={styles.conditions}>
          <Pill {...DARKNESS_PILLS[phase]} />
          <ChancePill chance={instant?.chance ?? 'unknown'} />
          {instant && <AppText variant="caption">{formatInstantHeadline(instant).detail}</AppText>}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
  card: { paddingVertical: spacing.md },
  header: { flexDirection: 'row', gap: spacing.sm },
  titles: { flex: 1 },
  conditions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
