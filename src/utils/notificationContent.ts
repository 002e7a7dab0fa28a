import type { TFunction } from 'i18next';

import type { Notification } from '@/api/types';
import type { IconName } from '@/components/Icon';
import type { Formatters } from '@/i18n';
import type { Tone } from '@/themes';

interface NotificationContent {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
}

const APPEARANCES: Record<Notification['kind'], Pick<NotificationContent, 'icon' | 'tone'>> = {
  conversion_recorded: { icon: 'cash-plus', tone: 'primary' },
  conversion_approved: { icon: 'check-decagram-outline', tone: 'success' },
  conversion_rejected: { icon: 'close-circle-outline', tone: 'error' },
  conversion_voided: { icon: 'cancel', tone: 'error' },
  withdrawal_paid: { icon: 'bank-check', tone: 'success' },
  withdrawal_failed: { icon: 'bank-remove', tone: 'error' },
  funds_needed: { icon: 'wallet-plus-outline', tone: 'warning' },
  funds_received: { icon: 'wallet-outline', tone: 'success' },
  budget_cap_warning: { icon: 'gauge', tone: 'warning' },
  budget_cap_reached: { icon: 'gauge-full', tone: 'error' },
  plan_grace: { icon: 'credit-card-clock-outline', tone: 'warning' },
  plan_expired: { icon: 'credit-card-off-outline', tone: 'error' },
  campaign_paused: { icon: 'pause', tone: 'warning' },
  campaign_archived: { icon: 'archive-outline', tone: 'neutral' },
  commission_changed: { icon: 'tag-outline', tone: 'primary' },
};

/** Renders `notification` in the language of `t`. The server stores only its kind and values. */
export function getNotificationContent(
  notification: Notification,
  t: TFunction,
  { formatMoney, formatPercent }: Formatters,
): NotificationContent {
  const { kind, count, campaignTitle, amount, currency, percent } = notification;
  const money = amount && currency ? formatMoney(amount, currency) : '';
  const values = {
    count,
    campaign: campaignTitle ?? '',
    amount: percent ? formatPercent(percent) : money,
  };

  return {
    ...APPEARANCES[kind],
    title: t(`notifications.kinds.${kind}.title`, values),
    body: t(`notifications.kinds.${kind}.body`, values),
  };
}
