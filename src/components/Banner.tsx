import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { useFontScale } from '@/theme/useFontScale';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

/** At font scale 1. With less room for the icon and the message, the action wraps below them. */
const MIN_CONTENT_WIDTH = 180;

interface BannerProps {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
}

/** Explains a problem in place and offers the next action. */
export function Banner({ message, icon = 'warning-outline', action }: BannerProps) {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <View style={styles.banner}>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        <Icon name={icon} size={18} color="warning" />
        <AppText role="alert" aria-live="polite" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: addOpacity(colors.warning, 0.35),
    backgroundColor: colors.surfaceRaised,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: spacing.sm, fontSize: 13, lineHeight: 18 },
}));
