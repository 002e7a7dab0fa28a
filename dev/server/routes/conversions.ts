import type { ConversionStatus, PreviewSaleRequest } from '@/api/types';

import {
  listOwnConversions,
  listOwnLinks,
  requireBrand,
  requireOwnCampaign,
  requireRow,
  type ResourceRequest,
} from '../access';
import { getTerms } from '../domain/campaigns';
import {
  approveConversion,
  calculateCommission,
  findLinkByCode,
  findOrder,
  recordConversion,
  rejectConversion,
  type Attribution,
} from '../domain/conversions';
import { filterByState, OWED_STATES } from '../domain/money';
import { listBrandConversions, listCampaignConversions } from '../domain/statistics';
import { refuseField, refuseRequest } from '../errors';
import { createPage, markCreated, type BaseRequest, type Handlers } from '../http';
import { toBrandConversion, toPromoterConversion } from '../responses';
import type { ConversionRow } from '../state';
import { parsePositiveAmount, parseText } from '../validation';

function filterByStatus(
  conversions: ConversionRow[],
  status?: ConversionStatus | null,
): ConversionRow[] {
  return status
    ? filterByState(conversions, status === 'approved' ? OWED_STATES : [status])
    : conversions;
}

export function filterOwnConversions(
  request: BaseRequest,
  { linkId, status }: { linkId?: string | null; status?: ConversionStatus | null },
): ConversionRow[] {
  const link = linkId ? requireRow(listOwnLinks(request), linkId) : undefined;
  const conversions = listOwnConversions(request).filter((row) => !link || row.link === link);
  return filterByStatus(conversions, status);
}

function requireBrandConversion(request: ResourceRequest): ConversionRow {
  return requireRow(listBrandConversions(request.state, requireBrand(request)), request.path.id);
}

function parseSale(
  request: ResourceRequest,
  body: PreviewSaleRequest,
): Attribution & { saleAmount: string | null } {
  const campaign = requireOwnCampaign(request);
  if (!campaign.acceptsLinkCodes) refuseRequest('link_codes_not_accepted');
  if (campaign.status !== 'active') refuseRequest('sale_campaign_not_active');
  const link = findLinkByCode(request.state, body.linkCode);
  if (link?.campaign !== campaign)
    refuseField('linkCode', 'No promoter of this campaign has this code.');
  if (!body.saleAmount && campaign.commissionType === 'percent')
    refuseField('saleAmount', 'This field is required.');
  const saleAmount = body.saleAmount
    ? parsePositiveAmount('saleAmount', body.saleAmount, campaign.currency)
    : null;
  return { link, channel: 'code', terms: getTerms(campaign), saleAmount };
}

export const conversionHandlers: Handlers = {
  'GET /campaigns/{id}/conversions': (request) => {
    const { state, query } = request;
    const conversions = listCampaignConversions(state, requireOwnCampaign(request));
    return createPage(filterByStatus(conversions, query.status), query, toBrandConversion);
  },

  'GET /conversions': (request) =>
    createPage(filterOwnConversions(request, request.query), request.query, toPromoterConversion),

  'POST /conversions/{id}/approve': (request) => {
    const conversion = requireBrandConversion(request);
    approveConversion(request.state, conversion);
    return toBrandConversion(conversion);
  },

  'POST /conversions/{id}/reject': (request) => {
    const conversion = requireBrandConversion(request);
    rejectConversion(request.state, conversion, parseText('reason', request.body.reason, 1, 200));
    return toBrandConversion(conversion);
  },

  'POST /campaigns/{id}/sales/preview': (request) => {
    const { link, terms, saleAmount } = parseSale(request, request.body);
    return {
      linkCode: link.code,
      promoterName: link.promoter.displayName,
      saleAmount,
      commission: calculateCommission(link.campaign, terms, saleAmount),
      currency: link.campaign.currency,
    };
  },

  'POST /campaigns/{id}/sales': (request) => {
    const { state, body } = request;
    const orderRef = `app-${body.requestId}`;
    const conversion =
      findOrder(state, requireOwnCampaign(request), orderRef) ??
      recordConversion(state, { ...parseSale(request, body), orderRef, source: 'app' });
    return markCreated(request, toBrandConversion(conversion));
  },
};
