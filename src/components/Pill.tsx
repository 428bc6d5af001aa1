import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import type { ColorName } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function Pill({ label, color, icon }: PillProps) {
  const { colors } = useTheme();
  const colorStyle = {
    borderColor: addOpacity(colors[color], 0.55),
    backgroundColor: addOpacity(colors.background, 0.75),
  };
  return (
    <View style={[styles.pill, colorStyle]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="captionBold" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
