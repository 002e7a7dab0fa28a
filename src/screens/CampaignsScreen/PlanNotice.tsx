import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Brand } from '@/api/types';
import { Banner } from '@/components/Banner';
import { useFormatters } from '@/i18n';

export function PlanNotice({ brand }: { brand: Brand }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const renewAction = {
    label: t('campaigns.plan.renew'),
    onPress: (): void => navigation.navigate('Paywall'),
  };

  if (brand.planStatus === 'expired') {
    return (
      <Banner
        tone="error"
        title={t('campaigns.plan.expiredTitle')}
        message={t('campaigns.plan.expiredMessage')}
        action={renewAction}
      />
    );
  }

  return brand.planGraceEndsAt ? (
    <Banner
      tone="warning"
      title={t('campaigns.plan.graceTitle')}
      message={t('campaigns.plan.graceMessage', { date: formatDateTime(brand.planGraceEndsAt) })}
      action={renewAction}
    />
  ) : null;
}
