import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { showErrorToast } from '@/api/errorMessages';
import type { Campaign } from '@/api/types';
import { ActionRow } from '@/components/ActionRow';
import { BottomSheet } from '@/components/BottomSheet';
import { CampaignStatusBadge } from '@/components/CampaignStatusBadge';
import {
  CampaignTransitionRow,
  CampaignTransitionSheet,
  type StopTransition,
} from '@/components/CampaignTransitionSheet';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { LiveBadge } from '@/components/LiveBadge';
import { RowGroup } from '@/components/RowGroup';
import { NARROW_WINDOW_WIDTH } from '@/components/ScreenHeader';
import { StatementRow } from '@/components/StatementRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePublishCampaign } from '@/hooks/usePublishCampaign';
import { canRecordSale } from '@/utils/campaign';

/** The header's badge and menu. In a narrow window the title takes the badge's room. */
export function DashboardActions({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const [transition, setTransition] = useState<StopTransition | null>(null);
  const { publishCampaign, isPublishing } = usePublishCampaign();
  const { id: campaignId, status } = campaign;
  const isEditable = status !== 'archived';
  const hasRoomForBadge = useWindowDimensions().width >= NARROW_WINDOW_WIDTH;
  // Beside a stopped campaign, "Live" would read as its status.
  const badge = status === 'active' ? <LiveBadge /> : <CampaignStatusBadge status={status} />;

  const confirmTransition = (nextTransition: StopTransition): void => {
    menu.close();
    setTransition(nextTransition);
  };

  return (
    <>
      {hasRoomForBadge ? badge : null}
      <IconButton icon="dots-horizontal" label={t('dashboard.actions.title')} onPress={menu.open} />
      <BottomSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('dashboard.actions.title')}
        subtitle={campaign.title}
      >
        <RowGroup>
          {canRecordSale(campaign) ? (
            <ListRow
              icon="qrcode-scan"
              title={t('recordSale.title')}
              subtitle={t('dashboard.actions.recordSaleHint')}
              onPress={() => navigation.navigate('RecordSale', { campaignId })}
            />
          ) : null}
          {isEditable ? (
            <ListRow
              icon="pencil-outline"
              title={t('common.edit')}
              subtitle={t('dashboard.actions.editHint')}
              onPress={() => navigation.navigate('CampaignEditor', { campaignId })}
            />
          ) : null}
          {status === 'draft' || status === 'paused' ? (
            <ActionRow
              icon="play-outline"
              title={t('campaigns.publish.action')}
              subtitle={t('dashboard.actions.publishHint')}
              isLoading={isPublishing}
              onPress={() => publishCampaign(campaignId).then(menu.close, showErrorToast)}
            />
          ) : null}
          {status === 'active' ? (
            <CampaignTransitionRow transition="pause" onPress={confirmTransition} />
          ) : null}
          <StatementRow kind="brand_conversions" campaignId={campaignId} />
          {isEditable ? (
            <CampaignTransitionRow transition="archive" onPress={confirmTransition} />
          ) : null}
        </RowGroup>
      </BottomSheet>
      <CampaignTransitionSheet
        campaignId={campaignId}
        transition={transition}
        onClose={() => setTransition(null)}
      />
    </>
  );
}
