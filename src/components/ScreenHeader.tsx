import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@/themes';

import { IconButton } from './IconButton';
import { HEADER_FONT_SCALE, MaxFontScaleContext, Text } from './Text';

export const NARROW_WINDOW_WIDTH = 360;

/** A tab's title is often one word, which would break beside the actions. */
const SINGLE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

export interface ScreenHeaderProps {
  title?: string;
  /** A line above a large title, or under a compact one. */
  subtitle?: string;
  /** Badges and icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Adds the Back button and makes the title compact. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isLarge = onBack === undefined;

  return (
    <MaxFontScaleContext value={HEADER_FONT_SCALE}>
      <View style={styles.header}>
        {onBack ? (
          <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
        ) : null}
        <View style={[styles.titles, isLarge && styles.largeTitles]}>
          {title ? (
            <Text
              variant={isLarge ? 'title' : 'row'}
              role="heading"
              numberOfLines={isLarge ? undefined : 2}
              {...(isLarge && actions ? SINGLE_LINE_PROPS : null)}
              style={isLarge && isNarrow && styles.narrowTitle}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={isLarge ? undefined : 1}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
  largeTitles: { flexDirection: 'column-reverse' },
  narrowTitle: { fontSize: 22, lineHeight: 30 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
