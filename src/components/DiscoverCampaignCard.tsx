import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Campaign } from '@/api/types';

import { CampaignCard } from './CampaignCard';

/** The `renderItem` of lists whose cards open Campaign Detail. */
export function renderDiscoverCampaignCard(campaign: Campaign): ReactElement {
  return <DiscoverCampaignCard campaign={campaign} />;
}

function DiscoverCampaignCard({ campaign }: { campaign: Campaign }): ReactElement {
  const navigation = useNavigation();

  return (
    <CampaignCard
      campaign={campaign}
      onPress={() => navigation.navigate('CampaignDetail', { campaignId: campaign.id })}
    />
  );
}
