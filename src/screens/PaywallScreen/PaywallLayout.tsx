import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { HEADER_FONT_SCALE, Text } from '@/components/Text';

const BENEFITS = [
  { name: 'campaigns', icon: 'bullhorn-outline' },
  { name: 'results', icon: 'chart-timeline-variant' },
  { name: 'control', icon: 'shield-check-outline' },
  { name: 'payouts', icon: 'bank-outline' },
] as const;

interface PaywallLayoutProps {
  /** The way to get a plan, shown under the headline. */
  offer?: ReactNode;
  footer?: ReactNode;
  /** The panel's content above the benefits. */
  children?: ReactNode;
}

export function PaywallLayout({ offer, footer, children }: PaywallLayoutProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen
      title={t('paywall.title')}
      header={
        <>
          <Text variant="title" role="heading" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
            {t('paywall.headline')}
          </Text>
          {offer}
        </>
      }
      footer={footer}
    >
      {children}
      <RowGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            accessible
            icon={icon}
            title={t(`paywall.benefits.${name}.title`)}
            subtitle={t(`paywall.benefits.${name}.hint`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
