import { useNavigation } from '@react-navigation/native';

import { useMarkReadMutation } from '@/api/notifications';
import type { Notification } from '@/api/types';
import type { DashboardSection, EarningsView } from '@/navigation/types';

/** Returns a function that marks a notification as read and opens the screen that it is about. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const markRead = useMarkReadMutation();

  function openEarnings(view: EarningsView): void {
    navigation.navigate('Home', { screen: 'Earnings', params: { view } }, { pop: true });
  }

  function openDashboard(campaignId: string | null, section: DashboardSection): void {
    if (campaignId) navigation.navigate('CampaignDashboard', { campaignId, section });
  }

  return ({ id, kind, campaignId, linkId, readAt }) => {
    if (!readAt) markRead.mutate({ ids: [id] });

    switch (kind) {
      case 'conversion_recorded':
      case 'conversion_approved':
      case 'conversion_rejected':
      case 'conversion_voided':
        return linkId
          ? navigation.navigate('Conversions', { linkId })
          : openDashboard(campaignId, 'conversions');
      case 'withdrawal_paid':
      case 'withdrawal_failed':
        return openEarnings('earnings');
      case 'funds_needed':
      case 'funds_received':
        return openEarnings('funding');
      case 'budget_cap_warning':
      case 'budget_cap_reached':
        return openDashboard(campaignId, 'overview');
      case 'plan_grace':
      case 'plan_expired':
        return navigation.navigate('Paywall');
      case 'campaign_paused':
      case 'campaign_archived':
      case 'commission_changed':
        return campaignId ? navigation.navigate('CampaignDetail', { campaignId }) : undefined;
    }
  };
}
