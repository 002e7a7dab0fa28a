import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { defineStyles, radii, sizes, spacing, useStyles } from '@/themes';

import { FieldError } from './FieldError';
import { SurfaceContext } from './SurfaceContext';
import { Text } from './Text';

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Marks the box as invalid and leaves the message to the caller. */
  isErrorTextHidden?: boolean;
  isFocused?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

/** The label, outlined box and message that every kind of field shares. */
export function FieldFrame({
  label,
  hint,
  error,
  isErrorTextHidden,
  isFocused,
  isDisabled,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles(createStyles);
  const isOnBackground = use(SurfaceContext) === 'background';

  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="label" color="onSurfaceVariant" style={styles.label}>
          {label}
        </Text>
      ) : null}
      <View
        style={[
          styles.box,
          isOnBackground && styles.onBackground,
          isDisabled && styles.disabled,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      {isErrorTextHidden ? null : <FieldError message={error} />}
      {hint && !error ? (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  label: { marginTop: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  onBackground: {
    borderColor: 'transparent',
    borderRadius: sizes.field / 2,
    backgroundColor: colors.translucentSurface,
  },
  disabled: { backgroundColor: colors.surfaceVariant },
  // An outline thickens the border without moving the text.
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
