import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/api/errorMessages';
import { useJoinCampaignMutation } from '@/api/links';
import type { Campaign } from '@/api/types';
import { useCurrentUser } from '@/auth';
import { Button } from '@/components/Button';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePushPermissionRequest } from '@/hooks/usePushPermissionRequest';
import { playSuccessHaptic } from '@/utils/haptics';

import { PromoterRoleSheet } from './PromoterRoleSheet';
import { ShowLinkButton } from './ShowLinkButton';

/** Joins the campaign and opens the new link, or opens the link that the user already has. */
export function JoinButton({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const isPromoter = useCurrentUser().roles.includes('promoter');
  const joinMutation = useJoinCampaignMutation(campaign.id);
  const requestPushPermission = usePushPermissionRequest();
  const linkSheet = useDisclosure();
  const roleSheet = useDisclosure();

  const joinCampaign = (): void => {
    roleSheet.close();
    joinMutation.mutate(undefined, {
      onSuccess: () => {
        playSuccessHaptic();
        linkSheet.open();
      },
      onError: showErrorToast,
    });
  };

  // The permission prompt waits for the sheet to close, so that it never interrupts sharing.
  const closeLinkSheet = (): void => {
    linkSheet.close();
    if (joinMutation.isSuccess) requestPushPermission();
  };

  const linkId = joinMutation.data?.id ?? campaign.linkId;
  if (linkId)
    return <ShowLinkButton linkId={linkId} sheet={{ ...linkSheet, close: closeLinkSheet }} />;

  return (
    <>
      <Button
        label={t('campaignDetail.join')}
        icon="link-variant-plus"
        isLoading={joinMutation.isPending}
        isDisabled={campaign.status !== 'active'}
        disabledReason={t('campaignDetail.joinUnavailable')}
        requiresConnection
        onPress={isPromoter ? joinCampaign : roleSheet.open}
      />
      <PromoterRoleSheet
        isOpen={roleSheet.isOpen}
        onClose={roleSheet.close}
        onRoleAdded={joinCampaign}
      />
    </>
  );
}
