import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { radii } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  /** Gold fill, for a screen's main action or a mode that is on. */
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  isFilled = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && styles.filled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={isFilled ? 'onAccent' : 'accentHighlight'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: addOpacity(colors.accent, 0.34),
    backgroundColor: addOpacity(colors.surface, 0.85),
  },
  filled: { backgroundColor: colors.accent },
}));
