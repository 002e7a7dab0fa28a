import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes';

import { ScreenHeader } from './ScreenHeader';
import { Text } from './Text';

interface StepHeadingProps {
  title: string;
  message: string;
}

/** The large title and explanation of a step of signing in, for a screen's `header`. */
export function StepHeading({ title, message }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <ScreenHeader title={title} />
      <Text color="onSurfaceVariant">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
