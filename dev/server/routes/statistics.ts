import { Decimal } from 'decimal.js';

import type { ChannelStats, DailyStats } from '@/api/types';

import { listOwnLinks, requireOwnCampaign, requireRow } from '../access';
import {
  countResults,
  filterByDay,
  getActivity,
  getBudget,
  getCampaignTotals,
  getConversionRate,
  type Activity,
} from '../domain/statistics';
import { addTime, getDay } from '../domain/time';
import { createPage, type Handlers } from '../http';
import type { State } from '../state';

const DEFAULT_DAY_COUNT = 30;

/** Returns the UTC days of the requested period, oldest first. */
function listDays(state: State, query: { days?: number | null }): string[] {
  const length = Number(query.days ?? DEFAULT_DAY_COUNT);
  return Array.from({ length }, (_, index) =>
    getDay(addTime(state.now, index + 1 - length, 'days')),
  );
}

function groupByDay(activity: Activity, days: string[], currency: string): DailyStats[] {
  return days.map((day) => {
    const dayActivity = filterByDay(activity, (other) => other === day);
    return { day, ...countResults(dayActivity, currency) };
  });
}

function groupByChannel({ clicks, conversions }: Activity, currency: string): ChannelStats[] {
  const channels = new Set([...clicks, ...conversions].map((row) => row.channel));
  return [...channels]
    .map((channel) => {
      const channelActivity = {
        clicks: clicks.filter((click) => click.channel === channel),
        conversions: conversions.filter((conversion) => conversion.channel === channel),
      };
      return { channel, ...countResults(channelActivity, currency) };
    })
    .sort(
      (first, second) =>
        new Decimal(second.earnings).cmp(first.earnings) || second.clicks - first.clicks,
    );
}

export const statisticsHandlers: Handlers = {
  'GET /links/{id}/stats': (request) => {
    const { state, path, query } = request;
    const { currency } = requireRow(listOwnLinks(request), path.id).campaign;
    const days = listDays(state, query);
    const linkActivity = getActivity(state, (link) => link.id === path.id);
    const activity = filterByDay(linkActivity, (day) => days.includes(day));
    const results = countResults(activity, currency);
    return {
      ...results,
      currency,
      conversionRate: getConversionRate(results),
      days: groupByDay(activity, days, currency),
      channels: groupByChannel(activity, currency),
    };
  },

  'GET /campaigns/{id}/stats': (request) => {
    const { state, query } = request;
    const campaign = requireOwnCampaign(request);
    const activity = getActivity(state, (link) => link.campaign === campaign);
    return {
      currency: campaign.currency,
      totals: getCampaignTotals(state, campaign),
      budget: getBudget(state, campaign),
      days: groupByDay(activity, listDays(state, query), campaign.currency),
    };
  },

  'GET /campaigns/{id}/promoters': (request) => {
    const { state, query } = request;
    const { id, currency } = requireOwnCampaign(request);
    const column = query.sort ?? 'earnings';
    const promoters = state.links
      .filter((link) => link.campaign.id === id)
      .map((link) => {
        const activity = getActivity(state, (other) => other === link);
        const promoterName = link.isDeleted ? null : link.promoter.displayName;
        return {
          ...countResults(activity, currency),
          linkId: link.id,
          linkCode: link.code,
          promoterName,
          currency,
        };
      })
      .sort((first, second) => new Decimal(second[column]).cmp(first[column]));
    return createPage(promoters, query, (promoter) => promoter);
  },
};
