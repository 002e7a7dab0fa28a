import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { useTransitionCampaignMutation } from '@/api/campaigns';
import { playSuccessHaptic } from '@/utils/haptics';
import { showToast } from '@/utils/toast';

import { usePushPermissionRequest } from './usePushPermissionRequest';

interface CampaignPublication {
  /** Rejects when the server refuses. A refusal for lack of a plan also opens the paywall. */
  publishCampaign: (campaignId: string) => Promise<void>;
  isPublishing: boolean;
}

export function usePublishCampaign(): CampaignPublication {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useTransitionCampaignMutation();
  const requestPushPermission = usePushPermissionRequest();

  const publishCampaign = async (campaignId: string): Promise<void> => {
    try {
      await mutation.mutateAsync({ id: campaignId, transition: 'publish' });
    } catch (error) {
      if (hasErrorCode(error, 'plan_required')) navigation.navigate('Paywall');
      throw error;
    }
    playSuccessHaptic();
    showToast({
      message: t('campaigns.publish.done'),
      description: t('campaigns.publish.doneHint'),
    });
    requestPushPermission();
  };

  return { publishCampaign, isPublishing: mutation.isPending };
}
