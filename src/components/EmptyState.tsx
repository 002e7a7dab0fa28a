import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { defineStyles, radii, spacing, type Tone, useStyles } from '@/themes';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { MetricsSurface } from './MetricsSurface';
import { Text } from './Text';

/** Under this window height, the illustration would push the action off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Shows only the icon, for a state under other content. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();

  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {isCompact || height / fontScale < MIN_ILLUSTRATED_HEIGHT ? (
        <IconCircle icon={icon} tone={tone} size={56} />
      ) : (
        <View aria-hidden style={styles.illustration}>
          <MetricsSurface style={styles.backCard}>
            <View style={[styles.line, styles.backLine]} />
          </MetricsSurface>
          <Card style={styles.frontCard}>
            <IconCircle icon={icon} tone={tone} size={40} />
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </Card>
        </View>
      )}
      <Text variant="section" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action ? <Button size="compact" style={styles.action} {...action} /> : null}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  compact: { paddingVertical: spacing.sm },
  illustration: { width: 188, height: 112, marginBottom: spacing.lg },
  backCard: { width: 156, height: 80, borderRadius: radii.card, transform: [{ rotate: '-6deg' }] },
  frontCard: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 164,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    boxShadow: `0 10px 24px ${colors.shadow}`,
    transform: [{ rotate: '3deg' }],
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 8, borderRadius: radii.round, backgroundColor: colors.outline },
  shortLine: { width: '60%' },
  backLine: { width: '55%', backgroundColor: colors.metricsCardDivider },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.sm, maxWidth: '100%' },
}));
