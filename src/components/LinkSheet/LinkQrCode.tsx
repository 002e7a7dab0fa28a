import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { defineStyles, qrCodeColors, radii, spacing, useStyles } from '@/themes';

import { Text } from '../Text';

const QR_CODE_SIZE = 124;

interface LinkQrCodeProps {
  url: string;
  /** Given when the campaign accepts link codes in place of a click. */
  code?: string;
}

export function LinkQrCode({ url, code }: LinkQrCodeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={t('linkSheet.qrCode')} style={styles.frame}>
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          ecl="L"
          color={qrCodeColors.foreground}
          backgroundColor={qrCodeColors.background}
        />
      </View>
      {code ? (
        <View style={styles.caption}>
          {/* The spaces make a screen reader spell the code out. */}
          <Text
            variant="figureSmall"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            aria-label={`${t('channels.code')}: ${[...code].join(' ')}`}
            style={styles.code}
          >
            {code}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t('linkSheet.codeHint')}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: spacing.sm },
  frame: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: qrCodeColors.background,
  },
  caption: { alignSelf: 'stretch' },
  code: { fontSize: 22, lineHeight: 30, letterSpacing: 2 },
}));
