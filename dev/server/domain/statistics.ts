// Derives the totals of links and campaigns from the stored clicks and conversions.
import type { Brand, Budget, CampaignTotals } from '@/api/types';

import type { CampaignRow, ClickRow, ConversionRow, LinkRow, State } from '../state';
import { APPROVED_STATES, filterByState, OWED_STATES, sumCommission } from './money';
import { getDay, getPeriodStart } from './time';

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
