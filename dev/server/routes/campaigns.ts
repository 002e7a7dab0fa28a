import { randomUUID } from 'node:crypto';

import { Decimal } from 'decimal.js';

import type { Brand, Campaign } from '@/api/types';
import { DEFAULT_CURRENCY } from '@/constants/currencies';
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
import {
  archiveCampaign,
  enforceBudget,
  generateSecret,
  isBudgetReached,
  pauseCampaign,
} from '../domain/campaigns';
import { announceCampaignChange } from '../domain/notifications';
import {
  getCampaignTotals,
  getPaymentRecord,
  listBrandConversions,
  listCompletedFundings,
} from '../domain/statistics';
import { refuseField, refuseRequest } from '../errors';
import { createPage, markCreated, type BaseRequest, type Handlers } from '../http';
import { toPublicBrand } from '../responses';
import type { CampaignRow } from '../state';
import { isDecimal, parsePositiveAmount, parseText, parseUrl } from '../validation';

const FIELDS_FIXED_AT_PUBLICATION = ['commissionType', 'currency'] as const;

function toCampaign(request: BaseRequest, campaign: CampaignRow): Campaign {
  const { brand, tracking, budgetCap, pauseReason, ...fields } = campaign;
  const isOwner = brand.ownerId === requireUser(request).id;
  return {
    ...fields,
    brand: toPublicBrand(brand),
    paymentRecord: getPaymentRecord(request.state, campaign),
    linkId: listOwnLinks(request).find((link) => link.campaign === campaign)?.id ?? null,
    ...(isOwner && { budgetCap, pauseReason, totals: getCampaignTotals(request.state, campaign) }),
  };
}

function parsePercent(field: string, input: string): string {
  const percent = new Decimal(isDecimal(input) ? input : 0);
  if (percent.isZero() || percent.gt(100))
    refuseField(field, 'Enter a percent above 0 and up to 100.');
  return percent.toFixed();
}

/** Returns a validated and normalized copy of `campaign` with `changes` applied. */
function applyChanges(campaign: CampaignRow, changes: object): CampaignRow {
  const result = { ...campaign, ...changes };
  const { currency, budgetCap, destinationUrl } = result;
  for (const field of FIELDS_FIXED_AT_PUBLICATION) {
    if (campaign.publishedAt && result[field] !== campaign[field])
      refuseField(field, 'This can’t change after publishing.');
  }
  if (!destinationUrl && !result.acceptsLinkCodes)
    refuseField('destinationUrl', 'This field is required.');
  const parseCommission = result.commissionType === 'percent' ? parsePercent : parsePositiveAmount;
  return {
    ...result,
    title: parseText('title', result.title, 3, 80),
    destinationUrl: parseUrl('destinationUrl', destinationUrl),
    commissionValue: parseCommission('commissionValue', result.commissionValue, currency),
    budgetCap: budgetCap === null ? null : parsePositiveAmount('budgetCap', budgetCap, currency),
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
    const defaults: CampaignRow = {
      id: randomUUID(),
      brandId: brand.id,
      brand,
      title: '',
      description: '',
      terms: null,
      destinationUrl: null,
      category: brand.category,
      conversionEvent: 'signup',
      commissionType: 'percent',
      commissionValue: '',
      currency: requireUser(request).currency ?? DEFAULT_CURRENCY,
      cookieDays: 30,
      holdDays: 14,
      budgetCap: null,
      acceptsLinkCodes: false,
      status: 'draft',
      pauseReason: null,
      publishedAt: null,
      createdAt: state.now,
      tracking: {
        secret: generateSecret(),
        previousSecret: null,
        wrongSecretSeenAt: null,
        log: [],
      },
    };
    const campaign = applyChanges(defaults, body);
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
    const { state, body } = request;
    const campaign = requireEditableCampaign(request);
    const previousValue = campaign.commissionValue;
    const { commissionType, commissionValue, currency } = Object.assign(
      campaign,
      applyChanges(campaign, body),
    );
    const details =
      commissionType === 'percent'
        ? { percent: commissionValue }
        : { amount: commissionValue, currency };
    announceCampaignChange(
      state,
      campaign,
      commissionValue === previousValue ? undefined : 'commission_changed',
      details,
    );
    enforceBudget(state, campaign);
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
