import { randomUUID } from 'node:crypto';

import { Decimal } from 'decimal.js';

import type { Brand, NotificationKind } from '@/api/types';
import { calculatePercentCommission, roundMoney } from '@/utils/money';

import { refuseRequest } from '../errors';
import type { CampaignRow, ConversionRow, ConversionState, LinkRow, State, Terms } from '../state';
import { getUnreservedFunds } from './balances';
import { enforceBudget } from './campaigns';
import { filterByState } from './money';
import { notifyOwner, notifyPromoter, notifyUser, publishConversionChange } from './notifications';
import { listBrandConversions, listCampaignConversions } from './statistics';
import { addTime } from './time';

export type Attribution = Pick<ConversionRow, 'link' | 'channel' | 'terms'>;
type Sale = Attribution & Pick<ConversionRow, 'orderRef' | 'saleAmount' | 'source'>;

export function findLinkByCode(state: State, code: string): LinkRow | undefined {
  return state.links.find((link) => !link.isDeleted && link.code === code.trim().toUpperCase());
}

export function findOrder(
  state: State,
  campaign: CampaignRow,
  orderRef: string,
): ConversionRow | undefined {
  return listCampaignConversions(state, campaign).find(
    (conversion) => conversion.orderRef === orderRef,
  );
}

export function calculateCommission(
  { commissionType, currency }: CampaignRow,
  terms: Terms,
  saleAmount: string | null,
): string {
  return commissionType === 'percent'
    ? calculatePercentCommission(saleAmount ?? '0', terms.commissionValue, currency)
    : terms.commissionValue;
}

/** Changes the conversion's state, and notifies its promoter if `kind` is given. */
export function moveConversion(
  state: State,
  conversion: ConversionRow,
  newState: ConversionState,
  kind?: NotificationKind,
): void {
  const { link, commission: amount, currency } = conversion;
  conversion.state = newState;
  publishConversionChange(state, link);
  if (kind) notifyPromoter(state, link, kind, { amount, currency });
}

export function recordConversion(state: State, sale: Sale): ConversionRow {
  const { campaign } = sale.link;
  const occurredAt = state.now;
  const conversion: ConversionRow = {
    ...sale,
    id: randomUUID(),
    state: 'pending',
    commission: calculateCommission(campaign, sale.terms, sale.saleAmount),
    currency: campaign.currency,
    refundedAmount: roundMoney('0', campaign.currency),
    refundRefs: [],
    occurredAt,
    approvableAt: addTime(occurredAt, sale.terms.holdDays, 'days'),
    approvedAt: null,
    cancellationCause: null,
    rejectionReason: null,
    voidedAt: null,
  };
  state.conversions.unshift(conversion);
  moveConversion(state, conversion, 'pending', 'conversion_recorded');
  notifyOwner(state, campaign, 'conversion_recorded', conversion.commission);
  enforceBudget(state, campaign);
  return conversion;
}

/**
 * Returns the conversions that `funds` cover: oldest approval first, skipping any that does not fit.
 * A pending conversion counts as approved now.
 */
export function selectCovered(
  { now }: State,
  conversions: ConversionRow[],
  currency: string,
  funds: string,
): ConversionRow[] {
  const getApprovalTime = (conversion: ConversionRow): string => conversion.approvedAt ?? now;
  const candidates = conversions
    .filter((conversion) => conversion.currency === currency)
    .reverse()
    .sort((first, second) => getApprovalTime(first).localeCompare(getApprovalTime(second)));

  const covered: ConversionRow[] = [];
  let remainder = new Decimal(funds);
  for (const conversion of candidates) {
    if (remainder.lt(conversion.commission)) continue;
    remainder = remainder.minus(conversion.commission);
    covered.push(conversion);
  }
  return covered;
}

export function reserveFunds(state: State, brand: Brand, currency: string): void {
  const awaitingFunds = filterByState(listBrandConversions(state, brand), ['awaiting_funds']);
  for (const conversion of selectCovered(
    state,
    awaitingFunds,
    currency,
    getUnreservedFunds(state, brand, currency),
  )) {
    moveConversion(state, conversion, 'available');
  }
}

export function requirePending(conversion: ConversionRow): void {
  if (conversion.state !== 'pending') refuseRequest('conversion_not_pending');
}

export function approveConversion(state: State, conversion: ConversionRow): void {
  const { link, commission: amount, currency } = conversion;
  const { brand } = link.campaign;
  requirePending(conversion);
  conversion.approvedAt = state.now;
  moveConversion(state, conversion, 'awaiting_funds', 'conversion_approved');
  reserveFunds(state, brand, currency);
  if (conversion.state === 'awaiting_funds')
    notifyUser(state, brand.ownerId, 'funds_needed', { amount, currency });
  enforceBudget(state, link.campaign);
}

/** `reason` is the brand's text, or null for a sale that was refunded in full. */
export function rejectConversion(
  state: State,
  conversion: ConversionRow,
  reason: string | null,
): void {
  requirePending(conversion);
  conversion.cancellationCause = reason === null ? 'refund' : 'brand';
  conversion.rejectionReason = reason;
  moveConversion(state, conversion, 'rejected', 'conversion_rejected');
}

export function voidConversions(
  state: State,
  conversions: ConversionRow[],
  cause: 'promoter_deleted' | 'brand_deleted',
): void {
  for (const conversion of conversions) {
    conversion.cancellationCause = cause;
    conversion.voidedAt = state.now;
    moveConversion(state, conversion, 'voided', 'conversion_voided');
  }
  for (const { link, currency } of conversions) reserveFunds(state, link.campaign.brand, currency);
}
