import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/themes';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowAppearance {
  icon: IconName;
  tone?: Tone;
}

interface DetailRowProps extends RowAppearance {
  title: string;
  /** An amount or a badge at the end of the title's line, or under a title that fills the line. */
  trailing: ReactNode;
  /** Caption lines under the title; empty ones are omitted. */
  details: (string | false | null | undefined)[];
  onPress?: () => void;
}

/** A row for money: unlike `ListRow`, it never narrows its text to make room for `trailing`. */
export function DetailRow({
  icon,
  tone,
  title,
  trailing,
  details,
  onPress,
}: DetailRowProps): ReactElement {
  const content = (
    <>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="row" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </View>
        {details.filter(Boolean).map((line, index) => (
          <Text key={index} variant="caption" color="onSurfaceVariant">
            {line}
          </Text>
        ))}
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
  body: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
