import { randomInt, randomUUID } from 'node:crypto';

import type { Link } from '@/api/types';

import { listOwnLinks, requireRow, requireUser, requireVisibleCampaign } from '../access';
import { APPROVED_STATES, listMoney, sumCommission } from '../domain/money';
import { publishLinkChange } from '../domain/notifications';
import { countResults, filterByDay, getActivity } from '../domain/statistics';
import { getDay } from '../domain/time';
import { refuseRequest } from '../errors';
import { createPage, type Handlers } from '../http';
import { toPublicBrand } from '../responses';
import type { LinkRow, State } from '../state';

const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

function generateCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

function toLink(state: State, link: LinkRow): Link {
  const { id, code, campaign, createdAt } = link;
  const {
    title,
    destinationUrl,
    category,
    conversionEvent,
    commissionType,
    commissionValue,
    currency,
    acceptsLinkCodes,
    status,
  } = campaign;
  const activity = getActivity(state, (other) => other === link);
  const { clicks, conversions } = countResults(activity, currency);
  return {
    id,
    code,
    url: `${state.publicUrl}/r/${code}`,
    campaignId: campaign.id,
    campaign: {
      id: campaign.id,
      brand: toPublicBrand(campaign.brand),
      title,
      destinationUrl,
      category,
      conversionEvent,
      commissionType,
      commissionValue,
      currency,
      acceptsLinkCodes,
      status,
    },
    promoterId: link.promoter.id,
    clicks,
    conversions,
    currency,
    pendingEarnings: sumCommission(activity.conversions, currency, ['pending']),
    approvedEarnings: sumCommission(activity.conversions, currency, APPROVED_STATES),
    createdAt,
  };
}

export const linkHandlers: Handlers = {
  'POST /campaigns/{id}/join': (request) => {
    const { state } = request;
    const promoter = requireUser(request);
    if (!promoter.roles.includes('promoter')) refuseRequest('promoter_role_required');
    const campaign = requireVisibleCampaign(request);
    const existingLink = listOwnLinks(request).find((link) => link.campaign === campaign);
    if (existingLink) return toLink(state, existingLink);

    if (campaign.status !== 'active') refuseRequest('campaign_not_active');
    const link = {
      id: randomUUID(),
      code: generateCode(),
      campaign,
      promoter,
      clicks: [],
      createdAt: state.now,
      isDeleted: false,
    };
    state.links.unshift(link);
    publishLinkChange(state, link);
    return toLink(state, link);
  },

  'GET /links': (request) =>
    createPage(listOwnLinks(request), request.query, (link) => toLink(request.state, link)),

  'GET /links/summary': (request) => {
    const links = listOwnLinks(request);
    const today = getDay(request.state.now);
    const activity = getActivity(request.state, (link) => links.includes(link));
    const { clicks, conversions } = filterByDay(activity, (day) => day === today);
    return {
      activeLinkCount: links.filter(({ campaign }) => campaign.status === 'active').length,
      clicksToday: clicks.length,
      earnedToday: listMoney(conversions, (currency) => sumCommission(conversions, currency)),
    };
  },

  'GET /links/{id}': (request) =>
    toLink(request.state, requireRow(listOwnLinks(request), request.path.id)),
};
