import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CampaignStatus } from '@/api/types';

import type { RowAppearance } from './DetailRow';
import { StatusBadge } from './StatusBadge';

const STATUS_APPEARANCES: Record<CampaignStatus, RowAppearance> = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  active: { icon: 'check-circle', tone: 'success' },
  paused: { icon: 'pause-circle', tone: 'warning' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
};

export function CampaignStatusBadge({ status }: { status: CampaignStatus }): ReactElement {
  const { t } = useTranslation();

  return <StatusBadge {...STATUS_APPEARANCES[status]} label={t(`campaigns.statuses.${status}`)} />;
}
