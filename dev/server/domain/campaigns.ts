import { randomBytes } from 'node:crypto';

import { Decimal } from 'decimal.js';

import type { NotificationKind, PauseReason } from '@/api/types';

import type { CampaignRow, State, Terms, Tracking } from '../state';
import { announceCampaignChange, listNotifications, notifyOwner } from './notifications';
import { getBudget } from './statistics';

export const TEST_CLICK_ID = '00000000-0000-4000-8000-000000007e57';
const BUDGET_WARNING_FRACTION = 0.8;

export function generateSecret(): string {
  return randomBytes(24).toString('hex');
}

export function getPreviousSecret(
  state: State,
  { previousSecret }: Tracking,
): Tracking['previousSecret'] {
  return previousSecret && state.now < previousSecret.expiresAt ? previousSecret : null;
}

export function getTerms({ commissionValue, cookieDays, holdDays }: CampaignRow): Terms {
  return { commissionValue, cookieDays, holdDays };
}

export function pauseCampaign(state: State, campaign: CampaignRow, reason: PauseReason): void {
  campaign.status = 'paused';
  campaign.pauseReason = reason;
  announceCampaignChange(state, campaign, 'campaign_paused');
}

export function archiveCampaign(state: State, campaign: CampaignRow): void {
  if (campaign.status === 'archived') return;
  campaign.status = 'archived';
  campaign.pauseReason = null;
  announceCampaignChange(state, campaign, 'campaign_archived');
}

export function isBudgetReached(state: State, campaign: CampaignRow): boolean {
  const { approved, cap } = getBudget(state, campaign);
  return cap !== null && new Decimal(approved).gte(cap);
}

/** Sends each budget notification once per month and cap, and pauses a campaign at its cap. */
export function enforceBudget(state: State, campaign: CampaignRow): void {
  const { month, cap, approved, pending } = getBudget(state, campaign);
  if (cap === null) return;

  const notifyOnce = (kind: NotificationKind): void => {
    const wasSent = listNotifications(state, campaign.brand.ownerId).some(
      (sent) =>
        sent.kind === kind &&
        sent.campaignId === campaign.id &&
        sent.amount === cap &&
        sent.createdAt >= month,
    );
    if (!wasSent) notifyOwner(state, campaign, kind, cap);
  };

  if (Decimal.add(approved, pending).gte(Decimal.mul(cap, BUDGET_WARNING_FRACTION)))
    notifyOnce('budget_cap_warning');
  if (isBudgetReached(state, campaign)) {
    notifyOnce('budget_cap_reached');
    if (campaign.status === 'active') pauseCampaign(state, campaign, 'budget_cap');
  }
}
