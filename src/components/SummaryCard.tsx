import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, radii, spacing, useStyles } from '@/themes';

import { Icon, type IconName } from './Icon';
import { MetricsSurface } from './MetricsSurface';
import { Text, type TextProps } from './Text';
import { useHasRoomForIcons } from '@/hooks/useHasRoomForIcons';

const AVATAR_SIZE = 52;

interface SummaryCardProps {
  /** Without one, the card shows the first character of `title`. */
  icon?: IconName;
  title: string;
  message: string;
}

/** The navy header card of a screen without figures. */
export function SummaryCard({ icon, title, message }: SummaryCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const hasRoomForIcons = useHasRoomForIcons();
  const [initial = ''] = title;

  return (
    <MetricsSurface accessible style={styles.card}>
      <View aria-hidden style={[styles.avatar, !hasRoomForIcons && styles.hidden]}>
        {icon ? (
          <Icon name={icon} size={26} color="onMetricsCard" />
        ) : (
          <Text variant="figureSmall" color="onMetricsCard" allowFontScaling={false}>
            {initial.toUpperCase()}
          </Text>
        )}
      </View>
      <View style={styles.body}>
        <Text variant={icon ? 'row' : 'section'} color="onMetricsCard" {...getWrapProps(title)}>
          {title}
        </Text>
        <Text variant="caption" color="onMetricsCardVariant" {...getWrapProps(message)}>
          {message}
        </Text>
      </View>
    </MetricsSurface>
  );
}

/** An email address has no break opportunity, so it shrinks instead of wrapping inside a word. */
function getWrapProps(text: string): TextProps | undefined {
  if (!/^\S+@\S+$/.test(text)) return undefined;
  return {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    minimumFontScale: 0.7,
    ellipsizeMode: 'middle',
  };
}

const createStyles = defineStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    paddingVertical: spacing.xl,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.metricsCardDivider,
  },
  hidden: { display: 'none' },
  body: { flex: 1, gap: 2 },
}));
