import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '@/themes';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasRoomForIcons } from '@/hooks/useHasRoomForIcons';

/** Fits a seven-figure amount as the title. */
const MIN_TEXT_WIDTH = 136;

export interface RowAppearance {
  icon: IconName;
  tone?: Tone;
}

interface DetailRowProps extends RowAppearance {
  title: string;
  maxTitleLines?: number;
  /** An amount or a badge. */
  trailing?: ReactNode;
  /** Drawn over the icon's top right corner. */
  iconBadge?: ReactNode;
  /** Caption lines under the title; empty ones are omitted. */
  details: (string | false | null | undefined)[];
  onPress?: () => void;
}

/** Unlike in `ListRow`, a wide `trailing` moves under the text instead of narrowing it. */
export function DetailRow({
  icon,
  tone,
  title,
  maxTitleLines,
  trailing,
  iconBadge,
  details,
  onPress,
}: DetailRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasRoomForIcons = useHasRoomForIcons();
  const content = (
    <>
      {hasRoomForIcons || iconBadge ? (
        <View style={styles.icon}>
          <IconCircle icon={icon} tone={tone} />
          {iconBadge ? <View style={styles.iconBadge}>{iconBadge}</View> : null}
        </View>
      ) : null}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="row" numberOfLines={maxTitleLines}>
            {title}
          </Text>
          {details.filter(Boolean).map((line, index) => (
            <Text key={index} variant="caption" color="onSurfaceVariant">
              {line}
            </Text>
          ))}
        </View>
        {trailing}
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  // Stays beside the title in a row of many lines.
  icon: { alignSelf: 'flex-start', marginVertical: 2 },
  iconBadge: { position: 'absolute', top: -2, right: -2 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
