import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface MessageStateProps {
  /** An icon's name, or an illustration. */
  picture: IconName | React.JSX.Element;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

/** Fills the space of content that is empty, loading or unavailable. */
export function MessageState({ picture, title, message, children }: MessageStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {typeof picture === 'string' ? (
        <View style={styles.iconRing}>
          <Icon name={picture} size={32} color="accent" />
        </View>
      ) : (
        picture
      )}
      <AppText variant="headline" role="heading" style={styles.centered}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.centered}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  iconRing: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: addOpacity(colors.accent, 0.34),
    backgroundColor: addOpacity(colors.accent, 0.08),
  },
  centered: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xs },
}));
