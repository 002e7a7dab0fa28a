import type { Brand, Campaign } from '@/api/types';
import { matchesSearch } from '@/utils/search';

import {
  listOwnCampaigns,
  listOwnLinks,
  requireBrand,
  requireOwnCampaign,
  requireUser,
  requireVisibleCampaign,
  type ResourceRequest,
} from '../access';
import { applyChanges, buildEmptyDraft, editCampaign, getDefaultFields } from '../campaignFields';
import { listCompletedFundings } from '../domain/balances';
import { archiveCampaign, isBudgetReached, pauseCampaign } from '../domain/campaigns';
import { announceCampaignChange } from '../domain/notifications';
import { getPaymentRecord } from '../domain/paymentRecord';
import { getCampaignTotals, listBrandConversions } from '../domain/statistics';
import { refuseRequest } from '../errors';
import { createPage, markCreated, type BaseRequest, type Handlers } from '../http';
import { toPublicBrand } from '../responses';
import type { CampaignRow } from '../state';

function toCampaign(request: BaseRequest, campaign: CampaignRow): Campaign {
  const { brand, requestId, tracking, budgetCap, pauseReason, ...fields } = campaign;
  const isOwner = brand.ownerId === requireUser(request).id;
  return {
    ...fields,
    brand: toPublicBrand(brand),
    paymentRecord: getPaymentRecord(request.state, campaign),
    linkId: listOwnLinks(request).find((link) => link.campaign === campaign)?.id ?? null,
    ...(isOwner && { budgetCap, pauseReason, totals: getCampaignTotals(request.state, campaign) }),
  };
}

function hasPlan({ planStatus }: Brand): boolean {
  return planStatus === 'active' || planStatus === 'grace';
}

function requireEditableCampaign(request: ResourceRequest): CampaignRow {
  const campaign = requireOwnCampaign(request);
  return campaign.status === 'archived' ? refuseRequest('campaign_archived') : campaign;
}

export const campaignHandlers: Handlers = {
  'GET /campaigns': (request) => {
    const { state, query } = request;
    const { currency } = requireUser(request);
    const getRank = (campaign: CampaignRow): number => {
      const isRanked = query.sort === 'earnings' && campaign.currency === currency;
      return isRanked ? Number(getPaymentRecord(state, campaign).earningsPer100Clicks) : -1;
    };
    const words = query.query?.split(/\s+/) ?? [];
    const campaigns = state.campaigns
      .filter(({ status }) => status === 'active')
      .filter(({ category }) => !query.category || category === query.category)
      .filter(({ brandId }) => !query.brandId || brandId === query.brandId)
      .filter(({ title, description, brand }) =>
        words.every((word) => matchesSearch(`${title} ${description} ${brand.name}`, word)),
      )
      .sort(
        (first, second) =>
          getRank(second) - getRank(first) ||
          String(second.publishedAt).localeCompare(String(first.publishedAt)),
      );
    return createPage(campaigns, query, (campaign) => toCampaign(request, campaign));
  },

  'POST /campaigns': (request) => {
    const { state, body } = request;
    const brand = requireBrand(request);
    if (!hasPlan(brand)) refuseRequest('plan_required');
    const existingCampaign = listOwnCampaigns(request).find(
      ({ requestId }) => requestId && requestId === body.requestId,
    );
    if (existingCampaign) {
      editCampaign(state, existingCampaign, { ...getDefaultFields(request, brand), ...body });
      return markCreated(request, toCampaign(request, existingCampaign));
    }

    const campaign = applyChanges(buildEmptyDraft(request, brand), body);
    state.campaigns.unshift(campaign);
    announceCampaignChange(state, campaign);
    return markCreated(request, toCampaign(request, campaign));
  },

  'GET /me/campaigns': (request) =>
    createPage(listOwnCampaigns(request), request.query, (campaign) =>
      toCampaign(request, campaign),
    ),

  'GET /me/brand-checklist': (request) => {
    const brand = requireBrand(request);
    const campaigns = listOwnCampaigns(request);
    const hasPassedTest = campaigns.some(({ tracking }) =>
      tracking.log.some(({ result }) => result === 'validated'),
    );
    return {
      hasPlan: hasPlan(brand),
      hasPublishedCampaign: campaigns.some(({ publishedAt }) => publishedAt),
      hasVerifiedTracking: hasPassedTest || listBrandConversions(request.state, brand).length > 0,
      hasFunds: listCompletedFundings(request.state, brand).length > 0,
    };
  },

  'GET /campaigns/{id}': (request) => toCampaign(request, requireVisibleCampaign(request)),

  'PATCH /campaigns/{id}': (request) => {
    const campaign = requireOwnCampaign(request);
    editCampaign(request.state, campaign, request.body);
    return toCampaign(request, campaign);
  },

  'POST /campaigns/{id}/publish': (request) => {
    const { state } = request;
    const campaign = requireEditableCampaign(request);
    if (!hasPlan(campaign.brand)) refuseRequest('plan_required');
    if (isBudgetReached(state, campaign)) refuseRequest('budget_cap_reached');
    campaign.status = 'active';
    campaign.pauseReason = null;
    campaign.publishedAt ??= state.now;
    announceCampaignChange(state, campaign);
    return toCampaign(request, campaign);
  },

  'POST /campaigns/{id}/pause': (request) => {
    const campaign = requireEditableCampaign(request);
    if (campaign.status === 'draft') refuseRequest('campaign_not_active');
    if (campaign.status === 'active') pauseCampaign(request.state, campaign, 'manual');
    return toCampaign(request, campaign);
  },

  'POST /campaigns/{id}/archive': (request) => {
    const campaign = requireOwnCampaign(request);
    archiveCampaign(request.state, campaign);
    return toCampaign(request, campaign);
  },
};
