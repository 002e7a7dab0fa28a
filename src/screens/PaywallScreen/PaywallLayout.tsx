import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { MetricsSurface } from '@/components/MetricsSurface';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { spacing } from '@/themes';

const BENEFITS = [
  { name: 'campaigns', icon: 'bullhorn-outline' },
  { name: 'results', icon: 'chart-timeline-variant' },
  { name: 'control', icon: 'shield-check-outline' },
  { name: 'payouts', icon: 'bank-outline' },
] as const;

/** The case for a plan, above whichever way of getting one applies. */
export function PaywallLayout({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen
      title={t('paywall.title')}
      header={
        <>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
            {t('paywall.headline')}
          </Text>
          <MetricsSurface style={styles.benefits}>
            {BENEFITS.map(({ name, icon }) => (
              <View key={name} style={styles.benefit}>
                <Icon name={icon} size={20} color="onMetricsCardVariant" />
                <Text color="onMetricsCard" style={styles.benefitText}>
                  {t(`paywall.benefits.${name}`)}
                </Text>
              </View>
            ))}
          </MetricsSurface>
        </>
      }
      footer={footer}
    >
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.md, paddingVertical: spacing.xl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
