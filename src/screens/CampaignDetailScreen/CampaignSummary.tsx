import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/api/types';
import { CampaignHeading } from '@/components/CampaignHeading';
import { HeaderFigure } from '@/components/HeaderFigure';
import { MetricsCard } from '@/components/MetricsCard';
import { Skeleton } from '@/components/Skeleton';
import { useFormatters } from '@/i18n';
import { radii, sizes } from '@/themes';

export function CampaignSummary({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const { formatCommissionUnit, formatCommissionValue, formatPercent } = useFormatters();
  const { approvalRate = null } = campaign.paymentRecord;

  return (
    <>
      <CampaignHeading
        brand={campaign.brand}
        title={campaign.title}
        detail={t(`categories.singular.${campaign.category}`)}
        variant="section"
      />
      <HeaderFigure
        value={formatCommissionValue(campaign)}
        suffix={formatCommissionUnit(campaign)}
      />
      <MetricsCard
        metrics={[
          {
            label: t('campaignDetail.metrics.approved'),
            value:
              approvalRate === null
                ? t('discover.badges.new')
                : formatPercent(approvalRate * 100, 0),
          },
          {
            label: t('campaignDetail.metrics.cookie'),
            value: t('campaignDetail.metrics.days', { days: campaign.cookieDays }),
          },
          {
            label: t('campaignDetail.metrics.hold'),
            value: t('campaignDetail.metrics.days', { days: campaign.holdDays }),
          },
        ]}
      />
    </>
  );
}

export function CampaignSummarySkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="70%" height={sizes.logo} />
      <HeaderFigure value={undefined} />
      <Skeleton height={74} radius={radii.metricsCard} />
    </>
  );
}
