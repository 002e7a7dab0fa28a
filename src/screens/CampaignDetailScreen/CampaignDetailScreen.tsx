import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCampaignQuery } from '@/api/campaigns';
import { BrandLogo } from '@/components/BrandLogo';
import { InactiveCampaignBanner } from '@/components/InactiveCampaignBanner';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { RootScreenProps } from '@/navigation/types';
import { useIsUnavailable } from '@/hooks/useIsUnavailable';

import { CampaignSummary, CampaignSummarySkeleton } from './CampaignSummary';
import { EarningRules } from './EarningRules';
import { JoinButton } from './JoinButton';
import { PaymentRecord } from './PaymentRecord';

export function CampaignDetailScreen({
  navigation,
  route,
}: RootScreenProps<'CampaignDetail'>): ReactElement {
  const { t } = useTranslation();
  const campaignQuery = useCampaignQuery(route.params.campaignId);
  const { data } = campaignQuery;
  const skeleton = useIsUnavailable(campaignQuery) ? null : <CampaignSummarySkeleton />;

  return (
    <ScrollScreen
      title={t('campaignDetail.title')}
      header={data ? <CampaignSummary campaign={data} /> : skeleton}
      footer={data && <JoinButton key={data.id} campaign={data} />}
      onRefresh={campaignQuery.refetch}
    >
      <QueryContent query={campaignQuery}>
        {(campaign) => (
          <>
            <InactiveCampaignBanner status={campaign.status} />
            <TextSection title={t('campaignDetail.about')} text={campaign.description} />
            <PaymentRecord campaign={campaign} />
            <EarningRules campaign={campaign} />
            <TextSection title={t('campaignDetail.terms')} text={campaign.terms} />
            <SectionHeader title={t('brand.title')} />
            <RowGroup>
              <ListRow
                leading={<BrandLogo {...campaign.brand} />}
                title={campaign.brand.name}
                maxTitleLines={1}
                subtitle={t('campaignDetail.brandCampaigns')}
                onPress={() =>
                  navigation.navigate('Brand', { brandId: campaign.brandId }, { pop: true })
                }
              />
            </RowGroup>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function TextSection({
  title,
  text,
}: {
  title: string;
  text?: string | null;
}): ReactElement | null {
  if (!text) return null;

  return (
    <>
      <SectionHeader title={title} />
      <Text color="onSurfaceVariant" selectable>
        {text}
      </Text>
    </>
  );
}
