import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

interface CardProps extends ViewProps {
  /** Gold border, for a selected card or one that floats over a 3D view. */
  isAccented?: boolean;
}

export function Card({ isAccented = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isAccented && styles.accented, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: addOpacity(colors.surfaceRaised, 0.92),
    overflow: 'hidden',
  },
  accented: { borderColor: addOpacity(colors.accent, 0.45) },
}));
