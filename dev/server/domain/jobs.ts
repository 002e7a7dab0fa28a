import type { Brand } from '@/api/types';

import type { State, WithdrawalRow } from '../state';
import { pauseCampaign } from './campaigns';
import { approveConversion, moveConversion } from './conversions';
import { filterByState } from './money';
import { notifyUser, publishTopics } from './notifications';
import { addTime } from './time';

const GRACE_DAYS = 7;
const PAYOUT_RETRY_SECONDS = 10;

export function isInProgress({ status }: WithdrawalRow): boolean {
  return status === 'requested' || status === 'processing';
}

function sendPayout(state: State, withdrawal: WithdrawalRow): void {
  const { promoterId, amount, currency, retryAt } = withdrawal;
  if (retryAt && state.now < retryAt) return;
  if (!retryAt && state.payoutMode === 'payThenTimeOut') {
    withdrawal.retryAt = addTime(state.now, PAYOUT_RETRY_SECONDS, 'seconds');
    withdrawal.status = 'processing';
    publishTopics(state, promoterId, ['earnings']);
    return;
  }

  const isPaid = retryAt !== null || state.payoutMode === 'complete';
  withdrawal.status = isPaid ? 'paid' : 'failed';
  withdrawal.providerRef = isPaid ? `payout_${withdrawal.id}` : null;
  withdrawal.failureReason = isPaid ? null : 'The payout account declined the payment.';
  withdrawal.completedAt = state.now;
  for (const conversion of withdrawal.conversions)
    moveConversion(state, conversion, isPaid ? 'paid' : 'available');
  notifyUser(state, promoterId, `withdrawal_${withdrawal.status}`, { amount, currency });
}

function updatePlan(state: State, brand: Brand): void {
  if (brand.planRenewsAt === null || state.now < brand.planRenewsAt) return;
  const graceEndsAt = addTime(brand.planRenewsAt, GRACE_DAYS, 'days');
  const status = state.now < graceEndsAt ? 'grace' : 'expired';
  if (status === brand.planStatus) return;

  brand.planStatus = status;
  brand.planGraceEndsAt = status === 'grace' ? graceEndsAt : null;
  notifyUser(state, brand.ownerId, `plan_${status}`);
  publishTopics(state, brand.ownerId, ['account']);
  if (status === 'grace') return;
  for (const campaign of state.campaigns) {
    if (campaign.brand === brand && campaign.status === 'active')
      pauseCampaign(state, campaign, 'plan_expired');
  }
}

export function runJobs(state: State): void {
  for (const conversion of filterByState(state.conversions, ['pending']).reverse()) {
    if (conversion.approvableAt <= state.now) approveConversion(state, conversion);
  }
  for (const withdrawal of state.withdrawals.filter(isInProgress)) sendPayout(state, withdrawal);
  for (const brand of state.brands) updatePlan(state, brand);
}
