import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { defineStyles, radii, sizes, spacing, useStyles, useTheme } from '@/themes';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** Keeps the digits of typed or pasted text, full-width ones included. */
function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** One box per digit, under a single invisible input so that paste and autofill work. */
export function CodeInput({ label, value, error, onChange }: CodeInputProps): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === caretIndex && styles.focused,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="figureSmall" maxFontSizeMultiplier={1.3} style={styles.digit}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error}
          value={value}
          onChangeText={(text) => onChange(extractDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  field: { gap: spacing.sm, paddingVertical: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.field + spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.logo,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.card },
  invalid: { borderColor: colors.error },
  digit: { fontSize: 22, lineHeight: 30 },
  // iOS sends no touches to a view whose opacity is 0.01 or less. The opacity also hides the caret;
  // `caretHidden` would remove the Paste menu on Android.
  input: { opacity: 0.02, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
}));
