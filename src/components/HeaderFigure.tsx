import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { spacing, useTheme } from '@/themes';
import { estimateFigureWidth } from '@/utils/textWidth';

import { AnimatedValue } from './AnimatedValue';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

interface HeaderFigureProps {
  label?: string;
  /** Formatted text; a skeleton is shown while it is undefined. */
  value: string | undefined;
  /** Small text after the figure, such as "of sale". */
  suffix?: string;
  /** Sits at the end of the line, or under a figure that leaves no room for it. */
  trailing?: ReactNode;
}

/** A screen's one large figure. It shrinks to fit the screen and is never abbreviated. */
export function HeaderFigure({ label, value, suffix, trailing }: HeaderFigureProps): ReactElement {
  const { fontSize, lineHeight } = useTheme().typography.figure;
  const contentWidth = useContentWidth();

  return (
    <View style={styles.container}>
      <View accessible style={styles.figure}>
        {label ? <Text color="onSurfaceVariant">{label}</Text> : null}
        <View style={styles.valueLine}>
          {value === undefined ? (
            <Skeleton width={180} height={lineHeight} />
          ) : (
            <AnimatedValue
              value={value}
              variant="figure"
              allowFontScaling={false}
              style={{
                fontSize: Math.min(fontSize, contentWidth / estimateFigureWidth(value)),
                maxWidth: contentWidth,
              }}
            />
          )}
          {suffix ? (
            <Text color="onSurfaceVariant" style={styles.suffix}>
              {suffix}
            </Text>
          ) : null}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  figure: { maxWidth: '100%' },
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  suffix: { marginBottom: spacing.xs },
});
