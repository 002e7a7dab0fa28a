import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, spacing, useStyles } from '@/themes';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { HEADER_FONT_SCALE, MaxFontScaleContext, Text } from './Text';

interface UpdateBannerProps {
  onUpdate: () => void;
  onDismiss: () => void;
}

export function UpdateBanner({ onUpdate, onDismiss }: UpdateBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}>
      <MaxFontScaleContext value={HEADER_FONT_SCALE}>
        <Text variant="chip" color="primary" aria-live="polite" style={styles.message}>
          {t('update.available')}
        </Text>
        <Button
          size="compact"
          label={t('update.action')}
          onPress={onUpdate}
          style={styles.action}
        />
      </MaxFontScaleContext>
      <IconButton
        icon="close"
        variant="plain"
        label={t('components.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
    backgroundColor: colors.primaryContainer,
  },
  message: { flex: 1, marginRight: spacing.sm },
  action: { maxWidth: '50%' },
}));
