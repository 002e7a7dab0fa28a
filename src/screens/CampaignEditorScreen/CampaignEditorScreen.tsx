import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnBrandQuery } from '@/api/brands';
import { useCampaignQuery } from '@/api/campaigns';
import { useCurrentUser } from '@/auth';
import { EmptyState } from '@/components/EmptyState';
import { PendingScreen } from '@/components/PendingScreen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useFormatters } from '@/i18n';
import type { RootScreenProps } from '@/navigation/types';

import { CampaignForm } from './CampaignForm';
import { getCampaignValues, getDefaultValues } from './campaignValues';

export function CampaignEditorScreen({ route }: RootScreenProps<'CampaignEditor'>): ReactElement {
  const campaignId = route.params?.campaignId;

  return campaignId ? (
    <ExistingCampaignEditor key={campaignId} campaignId={campaignId} />
  ) : (
    <NewCampaignEditor />
  );
}

function NewCampaignEditor(): ReactElement {
  const { t } = useTranslation();
  const { currency } = useCurrentUser();
  const brandQuery = useOwnBrandQuery();
  const brand = brandQuery.data;
  const title = t('editor.newTitle');

  if (!brand) return <PendingScreen title={title} query={brandQuery} />;

  return (
    <CampaignForm title={title} brand={brand} initialValues={getDefaultValues(brand, currency)} />
  );
}

function ExistingCampaignEditor({ campaignId }: { campaignId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();
  const navigation = useNavigation();
  const campaignQuery = useCampaignQuery(campaignId);
  const campaign = campaignQuery.data;
  const title = t('editor.editTitle');

  if (!campaign) return <PendingScreen title={title} query={campaignQuery} />;

  if (campaign.status === 'archived') {
    return (
      <ScrollScreen title={campaign.title}>
        <EmptyState
          icon="archive-outline"
          tone="neutral"
          title={t('editor.archived.title')}
          message={t('editor.archived.message')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }

  return (
    <CampaignForm
      title={title}
      brand={campaign.brand}
      campaign={campaign}
      initialValues={getCampaignValues(campaign, formatDecimalInput)}
    />
  );
}
