import { randomUUID } from 'node:crypto';

import type { AlertCategory, Notification, NotificationKind } from '@/api/types';

import type { CampaignRow, LinkRow, State, Topic } from '../state';
import { sumAmounts } from './money';
import { getDay } from './time';

type Details = Partial<
  Pick<Notification, 'campaignId' | 'campaignTitle' | 'linkId' | 'amount' | 'currency' | 'percent'>
>;

export function publishTopics(state: State, userId: string, topics: Topic[]): void {
  for (const stream of state.streams) {
    if (stream.userId === userId) topics.forEach(stream.send);
  }
}

export function publishLinkChange(state: State, link: LinkRow): void {
  publishTopics(state, link.promoter.id, ['links']);
  publishTopics(state, link.campaign.brand.ownerId, ['campaigns']);
}

export function publishConversionChange(state: State, link: LinkRow): void {
  publishTopics(state, link.promoter.id, ['links', 'conversions', 'earnings']);
  publishTopics(state, link.campaign.brand.ownerId, ['campaigns', 'conversions', 'funding']);
}

function getCategory(kind: NotificationKind): AlertCategory {
  if (kind.startsWith('conversion')) return 'conversions';
  return /^(withdrawal|funds|plan)/.test(kind) ? 'payments' : 'campaigns';
}

/** Unread notifications with equal keys are merged. */
function getGroupKey({
  id,
  kind,
  category,
  campaignId,
  linkId,
  currency,
  createdAt,
}: Notification): string {
  const isGrouped = category === 'conversions' || kind === 'funds_needed';
  return isGrouped ? `${kind} ${linkId ?? campaignId ?? currency} ${getDay(createdAt)}` : id;
}

export function listNotifications(state: State, userId: string): Notification[] {
  return state.notifications.filter((row) => row.userId === userId).map((row) => row.notification);
}

export function notifyUser(
  state: State,
  userId: string,
  kind: NotificationKind,
  details: Details = {},
): void {
  const notification: Notification = {
    id: randomUUID(),
    kind,
    category: getCategory(kind),
    campaignId: null,
    campaignTitle: null,
    linkId: null,
    count: 1,
    amount: null,
    currency: null,
    percent: null,
    createdAt: state.now,
    readAt: null,
    ...details,
  };
  const groupKey = getGroupKey(notification);
  const group = listNotifications(state, userId).find(
    (other) => !other.readAt && getGroupKey(other) === groupKey,
  );
  if (group?.amount && group.currency && notification.amount) {
    notification.count += group.count;
    notification.amount = sumAmounts([group.amount, notification.amount], group.currency);
    state.notifications = state.notifications.filter((row) => row.notification !== group);
  }
  state.notifications.unshift({ userId, notification });
  publishTopics(state, userId, ['notifications']);
}

export function notifyOwner(
  state: State,
  campaign: CampaignRow,
  kind: NotificationKind,
  amount: string,
): void {
  const { id: campaignId, title: campaignTitle, currency } = campaign;
  notifyUser(state, campaign.brand.ownerId, kind, { campaignId, campaignTitle, amount, currency });
}

export function notifyPromoter(
  state: State,
  link: LinkRow,
  kind: NotificationKind,
  details?: Details,
): void {
  const { id: campaignId, title: campaignTitle } = link.campaign;
  notifyUser(state, link.promoter.id, kind, {
    campaignId,
    campaignTitle,
    linkId: link.id,
    ...details,
  });
}

/** Refreshes the campaign for its owner and promoters, and notifies the promoters if `kind` is given. */
export function announceCampaignChange(
  state: State,
  campaign: CampaignRow,
  kind?: NotificationKind,
  details?: Details,
): void {
  publishTopics(state, campaign.brand.ownerId, ['campaigns']);
  for (const link of state.links.filter((link) => link.campaign === campaign)) {
    publishTopics(state, link.promoter.id, ['links']);
    if (kind) notifyPromoter(state, link, kind, details);
  }
}
