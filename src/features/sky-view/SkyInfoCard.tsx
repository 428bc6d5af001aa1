import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import type { Interaction } from './model/interaction';
import { convertToSkyObject } from './model/selection';
import type { CardText } from './model/selectionText';

interface SkyInfoCardProps {
  text: CardText;
  interaction: Interaction;
  onToggleLaser: () => void;
  /** Shown under the text. */
  children: ReactNode;
}

export function SkyInfoCard({ text, interaction, onToggleLaser, children }: SkyInfoCardProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { selection, isLaserOn } = interaction;
  const object = selection && convertToSkyObject(selection);
  const description = (
    <>
      <AppText variant="overline">{text.overline}</AppText>
      <View style={styles.titleRow}>
        <AppText variant="headline" style={styles.title}>
          {text.title}
        </AppText>
        {object && <Icon name="chevron-forward" size={16} color="textSecondary" />}
      </View>
      <AppText variant="caption">{text.detail}</AppText>
    </>
  );

  return (
    <Card isAccented style={styles.card}>
      <View style={styles.row}>
        {object ? (
          <Touchable
            accessibilityHint="Opens the details"
            style={styles.description}
            onPress={() => navigation.navigate('ObjectDetail', { object })}
          >
            {description}
          </Touchable>
        ) : (
          <View accessible style={styles.description}>
            {description}
          </View>
        )}
        <IconButton
          icon={isLaserOn ? 'flashlight' : 'flashlight-outline'}
          label="Laser pointer"
          accessibilityHint="Names the star at the centre of the screen"
          role="switch"
          aria-checked={isLaserOn}
          isFilled
          style={[styles.laserButton, isLaserOn && { backgroundColor: colors.aurora }]}
          onPress={onToggleLaser}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  laserButton: { width: 54, height: 54 },
});
