import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing, type Tone, tones, useTheme } from '@/themes';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.body}>
        <View
          accessible
          role={isError ? 'alert' : undefined}
          aria-live={isError ? 'off' : 'polite'}
        >
          {title ? (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'caption' : 'chip'} color={foreground} style={styles.message}>
            {message}
          </Text>
        </View>
        {action ? <Button size="compact" style={styles.action} {...action} /> : null}
      </View>
      {onDismiss ? (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            variant="plain"
            label={t('components.dismiss')}
            onPress={onDismiss}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  body: { flex: 1, gap: spacing.sm },
  message: { lineHeight: 20 },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
  dismiss: { margin: -spacing.md, marginLeft: 0 },
});
