import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  trailingIcon?: IconName;
}

/** A compact button with one line of text, legible over a 3D view. */
export function ChipButton({ icon, label, trailingIcon, ...touchableProps }: ChipButtonProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.chip} {...touchableProps}>
      <Icon name={icon} size={15} color="accent" />
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: addOpacity(colors.accent, 0.34),
    backgroundColor: addOpacity(colors.surface, 0.85),
  },
  label: { flexShrink: 1, fontSize: 14 },
}));
