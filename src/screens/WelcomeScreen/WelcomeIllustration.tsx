import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { MetricsSurface } from '@/components/MetricsSurface';
import { Text, type TextProps } from '@/components/Text';
import { DEFAULT_CURRENCY } from '@/constants/currencies';
import { useFormatters } from '@/i18n';
import { categoryColors, defineStyles, radii, sizes, spacing, useStyles } from '@/themes';

/** Two of the app's cards with sample figures. Decorative, so screen readers skip it. */
export function WelcomeIllustration(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.illustration}>
      <MetricsSurface style={styles.earningsCard}>
        <FixedText variant="caption" color="onMetricsCardVariant">
          {t('welcome.sample.earned')}
        </FixedText>
        <FixedText variant="figure" color="onMetricsCard">
          {formatMoney('184.50', DEFAULT_CURRENCY)}
        </FixedText>
        <FixedText variant="caption" color="onMetricsCardVariant">
          {t('components.counts.conversions', { count: 23 })}
        </FixedText>
      </MetricsSurface>
      <Card style={styles.saleCard}>
        <View style={styles.logo}>
          <Icon name="coffee" size={24} color="onMetricsCard" />
        </View>
        <View style={styles.saleTitles}>
          <FixedText variant="row">{t('welcome.sample.sale')}</FixedText>
          <FixedText variant="caption" color="onSurfaceVariant">
            {t('common.time.justNow')}
          </FixedText>
        </View>
        <FixedText variant="figureSmall" color="success">
          +{formatMoney('6.00', DEFAULT_CURRENCY)}
        </FixedText>
      </Card>
    </View>
  );
}

/** Text that is part of the picture, and so keeps its size and stays on one line. */
function FixedText(props: TextProps): ReactElement {
  return <Text {...props} allowFontScaling={false} adjustsFontSizeToFit numberOfLines={1} />;
}

const createStyles = defineStyles(({ colors }) => ({
  illustration: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  earningsCard: {
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxl,
    transform: [{ rotate: '-3deg' }],
  },
  saleCard: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.md,
    width: '85%',
    minWidth: 270,
    marginTop: -spacing.sm,
    boxShadow: `0 14px 28px ${colors.shadow}`,
    transform: [{ rotate: '2deg' }],
  },
  logo: {
    width: sizes.logo,
    height: sizes.logo,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.logo,
    backgroundColor: categoryColors.subscription,
  },
  saleTitles: { flex: 1 },
}));
