import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A text button at the end of the line. Pass `trailing` for anything else. */
  action?: ButtonProps;
  trailing?: ReactNode;
}

export function SectionHeader({ title, action, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {action ? (
        <Button variant="text" size="compact" style={styles.action} {...action} />
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  title: { maxWidth: '100%' },
  // Aligns the label with the screen margin and the title, and keeps the full touch target.
  action: { marginHorizontal: -spacing.xl, marginVertical: -spacing.sm },
});
