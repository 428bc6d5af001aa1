import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
