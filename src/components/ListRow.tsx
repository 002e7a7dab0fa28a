import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { type ColorName, spacing, type Tone } from '@/themes';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasRoomForIcons } from '@/hooks/useHasRoomForIcons';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  maxTitleLines?: number;
  subtitle?: string;
  /** Drawn in a circle of `tone`. Pass `leading` for anything else. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Secondary text at the end of the row, such as a setting's current value. */
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  maxTitleLines,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const hasRoomForIcons = useHasRoomForIcons();
  const leadingElement = icon ? <IconCircle icon={icon} tone={tone} /> : leading;
  const hasChevron = onPress !== undefined && trailing === undefined;
  const rowStyle = [styles.row, isDisabled && styles.disabled];
  const content = (
    <>
      {hasRoomForIcons ? leadingElement : null}
      <View style={styles.body}>
        <View style={styles.titles}>
          <Text variant="row" color={titleColor} numberOfLines={maxTitleLines}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onSurfaceVariant">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="onSurfaceVariant" numberOfLines={1}>
            {value}
          </Text>
        ) : null}
      </View>
      {hasChevron ? (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
        </View>
      ) : (
        trailing
      )}
    </>
  );

  return onPress ? (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: 0.5 },
  // The value moves under the title when the two do not fit on one line.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { maxWidth: '100%' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
