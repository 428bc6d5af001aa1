import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import { MAX_FONT_SCALE, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Shown above the field, unless the field has an `icon`. Screen readers always read it. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  /** Adds a button that empties the field. */
  isClearable?: boolean;
  error?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  isClearable = false,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  return (
    <View style={[styles.field, style]}>
      {!icon && (
        <AppText variant="captionBold" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
        {isClearable && inputProps.value !== '' && (
          <Touchable
            aria-label="Clear text"
            style={styles.clearButton}
            onPress={() => inputProps.onChangeText('')}
          >
            <Icon name="close-circle" size={18} color="textSecondary" />
          </Touchable>
        )}
      </View>
      {hasError && (
        <AppText variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    fontSize: 16,
    color: colors.textPrimary,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { alignItems: 'center', marginRight: -spacing.md },
}));
