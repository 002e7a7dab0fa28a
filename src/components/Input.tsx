import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { defineStyles, sizes, spacing, useStyles, useTheme } from '@/themes';

import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

export interface InputProps extends TextInputProps {
  ref?: RefObject<TextInput | null>;
  label: string;
  /** Leaves the label to screen readers, for a field that its placeholder and icon explain. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  isErrorTextHidden?: boolean;
  icon?: IconName;
  /** A unit after the text, such as `%` or `USD`. */
  suffix?: string;
  trailing?: ReactNode;
  /** `figure` sets amounts and codes in the figure font. */
  variant?: 'text' | 'figure';
}

/** A controlled text input. In a Formik form, use `TextField`. */
export function Input({
  label,
  isLabelHidden = false,
  hint,
  error,
  isErrorTextHidden,
  icon,
  suffix,
  trailing,
  variant = 'text',
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const sheet = useBottomSheetInternal(true);
  const hasKeypad = inputProps.inputMode === 'decimal' || inputProps.inputMode === 'numeric';

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      isErrorTextHidden={isErrorTextHidden}
      isFocused={isFocused}
    >
      {icon ? <Icon name={icon} size={20} color="onSurfaceVariant" /> : null}
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        // iOS keypads have no return key. This adds a toolbar with one.
        inputAccessoryViewButtonLabel={hasKeypad ? t('common.done') : undefined}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          // An enclosing sheet rises above the keyboard only once it knows the focused input.
          const { target } = event.nativeEvent;
          sheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, styles[variant], inputProps.multiline && styles.multiline, style]}
      />
      {suffix ? <Text color="onSurfaceVariant">{suffix}</Text> : null}
      {trailing}
    </FieldFrame>
  );
}

const createStyles = defineStyles(({ colors, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: 0,
    color: colors.onSurface,
    // FieldFrame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // No lineHeight: iOS draws a single-line input's text off centre with one.
  text: { fontFamily: typography.body.fontFamily, fontSize: typography.row.fontSize },
  figure: {
    fontFamily: typography.figureSmall.fontFamily,
    fontSize: typography.figureSmall.fontSize,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingVertical: spacing.card,
    textAlignVertical: 'top',
  },
}));
