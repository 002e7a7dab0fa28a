import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes';

import { RowGroup } from './RowGroup';
import { Text } from './Text';

/** A group of rows under a small label, as in Profile and Settings. */
export function RowSection({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="label" color="onSurfaceVariant" role="heading">
        {label}
      </Text>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginVertical: spacing.xs },
});
