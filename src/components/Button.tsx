import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  text: 'accent',
  destructive: 'danger',
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: addOpacity(colors.accent, 0.45) },
  destructive: { borderWidth: 1, borderColor: addOpacity(colors.danger, 0.45) },
  text: { paddingHorizontal: spacing.sm, paddingVertical: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
