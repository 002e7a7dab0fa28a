import { useNavigation } from '@react-navigation/native';
import { Decimal } from 'decimal.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/api/errorMessages';
import type { Budget, Campaign } from '@/api/types';
import { Banner } from '@/components/Banner';
import type { ButtonProps } from '@/components/Button';
import { usePublishCampaign } from '@/hooks/usePublishCampaign';

interface StatusNoticeProps {
  campaign: Campaign;
  budget: Budget | undefined;
}

/** Says why a campaign takes no conversions, and offers the remedy. */
export function StatusNotice({ campaign, budget }: StatusNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { publishCampaign, isPublishing } = usePublishCampaign();
  const { id: campaignId, status } = campaign;
  const pauseReason = campaign.pauseReason ?? 'manual';
  // The pause outlasts its cause: a new month or a higher cap leaves only Publish to do.
  const isCapReached = budget?.cap && new Decimal(budget.approved).gte(budget.cap);

  const publishAction: ButtonProps = {
    label: t('campaigns.publish.action'),
    requiresConnection: true,
    isLoading: isPublishing,
    onPress: () => publishCampaign(campaignId).catch(showErrorToast),
  };
  const editBudgetAction: ButtonProps = {
    label: t('dashboard.notices.editBudget'),
    onPress: () => navigation.navigate('CampaignEditor', { campaignId }),
  };

  switch (status) {
    case 'active':
      return null;
    case 'draft':
      return <Banner message={t('dashboard.notices.draft')} action={publishAction} />;
    case 'archived':
      return (
        <Banner
          tone="neutral"
          icon="archive-outline"
          title={t('editor.archived.title')}
          message={t('dashboard.notices.archived')}
        />
      );
    case 'paused':
      return (
        <Banner
          tone="warning"
          icon="pause-circle-outline"
          title={t(`campaigns.pauseReasons.${pauseReason}`)}
          message={t(`dashboard.notices.${pauseReason}`)}
          action={pauseReason === 'budget_cap' && isCapReached ? editBudgetAction : publishAction}
        />
      );
  }
}
