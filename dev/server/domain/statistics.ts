// Derives every total and balance from the stored clicks, conversions and fundings.
import { Decimal } from 'decimal.js';

import type { Brand, BrandBalance, Budget, CampaignTotals, PaymentRecord } from '@/api/types';
import { isPositiveAmount, roundMoney } from '@/utils/money';

import type { CampaignRow, ClickRow, ConversionRow, LinkRow, State } from '../state';
import {
  APPROVED_STATES,
  filterByState,
  getExcess,
  OWED_STATES,
  sumAmounts,
  sumCommission,
} from './money';
import { addTime, getDay, getPeriodStart } from './time';

const PAYMENT_RECORD_DAYS = 90;
const MIN_DECIDED_CONVERSIONS = 10;

export interface Activity {
  clicks: ClickRow[];
  conversions: ConversionRow[];
}

export function getActivity(state: State, isIncluded: (link: LinkRow) => boolean): Activity {
  return {
    clicks: state.links.filter(isIncluded).flatMap((link) => link.clicks),
    conversions: state.conversions.filter((conversion) => isIncluded(conversion.link)),
  };
}

export function filterByDay(
  { clicks, conversions }: Activity,
  isIncluded: (day: string) => boolean,
): Activity {
  return {
    clicks: clicks.filter((click) => isIncluded(getDay(click.clickedAt))),
    conversions: conversions.filter((conversion) => isIncluded(getDay(conversion.occurredAt))),
  };
}

export function countResults(
  activity: Activity,
  currency: string,
): { clicks: number; conversions: number; earnings: string } {
  return {
    clicks: activity.clicks.length,
    conversions: activity.conversions.length,
    earnings: sumCommission(activity.conversions, currency),
  };
}

export function getConversionRate(results: { clicks: number; conversions: number }): number | null {
  return results.clicks > 0 ? results.conversions / results.clicks : null;
}

export function getCampaignTotals(state: State, campaign: CampaignRow): CampaignTotals {
  const { currency } = campaign;
  const activity = getActivity(state, (link) => link.campaign === campaign);
  const { clicks, conversions } = countResults(activity, currency);
  return {
    clicks,
    conversions,
    conversionRate: getConversionRate({ clicks, conversions }),
    pendingConversions: filterByState(activity.conversions, ['pending']).length,
    commissionPending: sumCommission(activity.conversions, currency, ['pending']),
    commissionOwed: sumCommission(activity.conversions, currency, OWED_STATES),
    commissionPaid: sumCommission(activity.conversions, currency, ['paid']),
  };
}

export function listCampaignConversions(state: State, campaign: CampaignRow): ConversionRow[] {
  return state.conversions.filter(({ link }) => link.campaign === campaign);
}

export function listBrandConversions(state: State, brand: Brand | undefined): ConversionRow[] {
  return state.conversions.filter(({ link }) => link.campaign.brand === brand);
}

export function getBudget(state: State, campaign: CampaignRow): Budget {
  const monthStart = getPeriodStart(state.now, 'month');
  const conversions = listCampaignConversions(state, campaign);
  const approvedThisMonth = conversions.filter(
    ({ approvedAt }) => approvedAt && approvedAt >= monthStart,
  );
  return {
    month: getDay(monthStart),
    cap: campaign.budgetCap,
    approved: sumCommission(approvedThisMonth, campaign.currency, APPROVED_STATES),
    pending: sumCommission(conversions, campaign.currency, ['pending']),
  };
}

export function listCompletedFundings(state: State, brand: Brand | undefined): State['fundings'] {
  return state.fundings.filter(
    ({ brandId, status }) => brandId === brand?.id && status === 'completed',
  );
}

export function getBrandBalance(
  state: State,
  brand: Brand | undefined,
  currency: string,
): BrandBalance {
  const conversions = listBrandConversions(state, brand);
  const receivedAmounts = listCompletedFundings(state, brand)
    .filter((funding) => funding.currency === currency)
    .map((funding) => funding.amount);
  const paid = sumCommission(conversions, currency, ['paid']);
  const funded = getExcess(sumAmounts(receivedAmounts, currency), paid, currency);
  const owed = sumCommission(conversions, currency, OWED_STATES);
  const pending = sumCommission(conversions, currency, ['pending']);
  return { currency, owed, funded, shortfall: getExcess(owed, funded, currency), pending };
}

export function getUnreservedFunds(
  state: State,
  brand: Brand | undefined,
  currency: string,
): string {
  const reserved = sumCommission(listBrandConversions(state, brand), currency, [
    'available',
    'processing',
  ]);
  return getExcess(getBrandBalance(state, brand, currency).funded, reserved, currency);
}

function estimateCommission(campaign: CampaignRow, conversions: ConversionRow[]): Decimal {
  const approved = filterByState(conversions, APPROVED_STATES);
  const sample = approved.length > 0 ? approved : filterByState(conversions, ['pending']);
  // Before the first sale, a percent stands for the commission on a sale of 100.
  return campaign.commissionType === 'percent' && sample.length > 0
    ? Decimal.div(sumCommission(sample, campaign.currency), sample.length)
    : new Decimal(campaign.commissionValue);
}

export function getPaymentRecord(state: State, campaign: CampaignRow): PaymentRecord {
  const { brand, currency } = campaign;
  const startDay = getDay(addTime(state.now, 1 - PAYMENT_RECORD_DAYS, 'days'));
  const activity = getActivity(
    state,
    (link) => link.campaign === campaign && link.promoter.id !== brand.ownerId,
  );
  const { clicks, conversions } = filterByDay(activity, (day) => day >= startDay);
  const approvedCount = filterByState(conversions, APPROVED_STATES).length;
  const decidedCount = approvedCount + filterByState(conversions, ['rejected']).length;
  const approvedCommission = new Decimal(sumCommission(conversions, currency, APPROVED_STATES));
  const hasRecord = decidedCount >= MIN_DECIDED_CONVERSIONS;

  const typicalCommission = estimateCommission(campaign, conversions);
  const { pending, shortfall } = getBrandBalance(state, brand, currency);
  const unreservedFunds = getUnreservedFunds(state, brand, currency);
  return {
    isFunded:
      !isPositiveAmount(shortfall) && Decimal.add(pending, typicalCommission).lte(unreservedFunds),
    approvalRate: hasRecord ? approvedCount / decidedCount : null,
    earningsPer100Clicks:
      hasRecord && clicks.length > 0
        ? roundMoney(approvedCommission.times(100).div(clicks.length), currency)
        : null,
  };
}
