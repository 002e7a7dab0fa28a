import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Brand, PlanStatus } from '@/api/types';
import { DetailRow } from '@/components/DetailRow';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/i18n';
import type { Tone } from '@/themes';

const STATUS_TONES: Record<PlanStatus, Tone> = {
  none: 'neutral',
  active: 'success',
  grace: 'warning',
  expired: 'error',
};

export function PlanRow({ brand }: { brand: Brand }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const status = brand.planStatus;
  const endsAt = brand.planGraceEndsAt ?? brand.planRenewsAt;

  return (
    <DetailRow
      icon="star-four-points-outline"
      title={t('profile.plan.title')}
      details={[
        t(`profile.plan.${status}.description`, { date: endsAt ? formatDate(endsAt) : '' }),
      ]}
      trailing={
        <StatusBadge label={t(`profile.plan.${status}.status`)} tone={STATUS_TONES[status]} />
      }
      onPress={status === 'active' ? undefined : (): void => navigation.navigate('Paywall')}
    />
  );
}
