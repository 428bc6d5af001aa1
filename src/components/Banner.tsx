import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
}

/** Explains a problem in place and offers the next action. */
export function Banner({ message, icon = 'warning-outline', action }: BannerProps) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={18} color="warning" />
      <AppText role="alert" aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: addOpacity(colors.warning, 0.35),
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, paddingVertical: spacing.sm, fontSize: 13, lineHeight: 18 },
}));
