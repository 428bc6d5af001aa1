import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/palettes';
import { MAX_FONT_SCALE, type TextVariant, typography } from '@/theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  wordmark: 'accent',
  overline: 'accent',
  caption: 'textSecondary',
};

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'textPrimary';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, typography[variant], { color: colors[colorName] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
