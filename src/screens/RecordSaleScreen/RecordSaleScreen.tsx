import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCampaignQuery } from '@/api/campaigns';
import { EmptyState } from '@/components/EmptyState';
import { PendingScreen } from '@/components/PendingScreen';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { RootScreenProps } from '@/navigation/types';
import { canRecordSale } from '@/utils/campaign';

import { SaleForm } from './SaleForm';

export function RecordSaleScreen({
  navigation,
  route,
}: RootScreenProps<'RecordSale'>): ReactElement {
  const { t } = useTranslation();
  const { campaignId } = route.params;
  const campaignQuery = useCampaignQuery(campaignId);
  const campaign = campaignQuery.data;
  // An open form stays when its own sale reaches the budget cap, so that it can show the result.
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!isFormOpen && campaign && canRecordSale(campaign)) setIsFormOpen(true);

  if (!campaign) return <PendingScreen title={t('recordSale.title')} query={campaignQuery} />;
  if (isFormOpen) return <SaleForm key={campaignId} campaign={campaign} />;

  return (
    <ScrollScreen title={t('recordSale.title')} subtitle={campaign.title}>
      {campaign.status === 'active' ? (
        <EmptyState
          icon="qrcode-scan"
          title={t('recordSale.unavailable.codesOffTitle')}
          message={t('recordSale.unavailable.codesOffMessage')}
          action={{
            label: t('editor.editTitle'),
            onPress: () => navigation.navigate('CampaignEditor', { campaignId }),
          }}
        />
      ) : (
        <EmptyState
          icon="pause"
          tone="warning"
          title={t('recordSale.unavailable.inactiveTitle')}
          message={t('recordSale.unavailable.inactiveMessage')}
          action={{
            label: t('recordSale.unavailable.openDashboard'),
            onPress: () => navigation.popTo('CampaignDashboard', { campaignId }),
          }}
        />
      )}
    </ScrollScreen>
  );
}
