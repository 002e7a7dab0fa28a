import { Decimal } from 'decimal.js';

import type { PaymentRecord } from '@/api/types';
import { isPositiveAmount, roundMoney } from '@/utils/money';

import type { CampaignRow, ConversionRow, State } from '../state';
import { getBrandBalance, getUnreservedFunds } from './balances';
import { APPROVED_STATES, filterByState, sumCommission } from './money';
import { filterByDay, getActivity } from './statistics';
import { addTime, getDay } from './time';

const PAYMENT_RECORD_DAYS = 90;
const MIN_DECIDED_CONVERSIONS = 10;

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
