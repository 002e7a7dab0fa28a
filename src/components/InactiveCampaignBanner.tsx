import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campaign } from '@/api/types';

import { Banner } from './Banner';

/** Tells a promoter that a campaign is not earning. Renders nothing for an active one. */
export function InactiveCampaignBanner({ status }: Pick<Campaign, 'status'>): ReactElement | null {
  const { t } = useTranslation();

  if (status === 'active') return null;
  return (
    <Banner
      tone="warning"
      icon="pause-circle-outline"
      message={t(`campaignDetail.status.${status}`)}
    />
  );
}
