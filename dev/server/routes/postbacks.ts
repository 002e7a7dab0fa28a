import { randomUUID } from 'node:crypto';

import { Decimal } from 'decimal.js';

import type { components } from '@/api/schema';
import type { PostbackResult } from '@/api/types';
import { isPositiveAmount, roundMoney } from '@/utils/money';

import { getPreviousSecret, getTerms, TEST_CLICK_ID } from '../domain/campaigns';
import {
  calculateCommission,
  findLinkByCode,
  findOrder,
  recordConversion,
  rejectConversion,
  requirePending,
  type Attribution,
} from '../domain/conversions';
import { getExcess, sumAmounts } from '../domain/money';
import { publishConversionChange, publishTopics } from '../domain/notifications';
import { addTime } from '../domain/time';
import { Refusal, refuseRequest } from '../errors';
import { markCreated, type BaseRequest, type Handlers } from '../http';
import { toBrandConversion } from '../responses';
import type { CampaignRow, ConversionRow, State } from '../state';
import { isDecimal } from '../validation';

type Schemas = components['schemas'];
type PostbackBody = Schemas['PostbackRequest'];
type ConversionOutcome = Outcome<Schemas['PostbackResponse']>;

interface PostbackRequest<Body> extends BaseRequest {
  path: { campaignId: string };
  body: Body;
}

interface Outcome<Response> {
  result: PostbackResult;
  response: Response;
}

function createOutcome(result: PostbackResult, conversion: ConversionRow): ConversionOutcome {
  return {
    result,
    response: { ...toBrandConversion(conversion), duplicate: result === 'duplicate' },
  };
}

function refusePostback(code: string, message: string): never {
  throw new Refusal(422, { code, message });
}

function parseAmount(name: string, input: string, currency: string): string {
  if (!isDecimal(input))
    refusePostback('invalid_parameter', `${name} must be a decimal of at least 0, got ${input}`);
  return roundMoney(input, currency);
}

function findAttribution(
  state: State,
  campaign: CampaignRow,
  { clickId, linkCode }: PostbackBody,
): Attribution {
  if (!clickId && linkCode) {
    if (!campaign.acceptsLinkCodes)
      refusePostback(
        'link_codes_not_accepted',
        'linkCode requires acceptsLinkCodes on the campaign',
      );
    const link = findLinkByCode(state, linkCode);
    if (link?.campaign !== campaign)
      refusePostback('link_code_not_found', `linkCode ${linkCode} is not a link of this campaign`);
    return { link, channel: 'code', terms: getTerms(campaign) };
  }

  for (const link of state.links.filter((link) => link.campaign === campaign && !link.isDeleted)) {
    const click = link.clicks.find(({ id }) => id === clickId);
    if (!click) continue;
    const { channel, clickedAt, terms } = click;
    if (addTime(clickedAt, terms.cookieDays, 'days') < state.now) {
      refusePostback(
        'click_expired',
        `clickId ${clickId} is older than cookieDays (${terms.cookieDays})`,
      );
    }
    return { link, channel, terms };
  }
  return refusePostback('click_not_found', `clickId ${clickId} is not a click of this campaign`);
}

function applyPostback(
  state: State,
  campaign: CampaignRow,
  body: PostbackBody,
): Outcome<Schemas['PostbackOutcome']> {
  const { currency, status } = campaign;
  const original = findOrder(state, campaign, body.orderRef);
  if (original && !body.test) return createOutcome('duplicate', original);

  if (body.currency && body.currency.toUpperCase() !== currency) {
    refusePostback('currency_mismatch', `currency must be ${currency}, got ${body.currency}`);
  }
  if (!body.saleAmount && campaign.commissionType === 'percent') {
    refusePostback('sale_amount_required', 'saleAmount is required for a percent commission');
  }
  const saleAmount = body.saleAmount ? parseAmount('saleAmount', body.saleAmount, currency) : null;
  if (status === 'paused' || status === 'archived') {
    refusePostback('campaign_not_active', `the campaign's status must be active, got ${status}`);
  }

  if (body.test) {
    const terms =
      body.clickId === TEST_CLICK_ID ? campaign : findAttribution(state, campaign, body).terms;
    const commission = calculateCommission(campaign, terms, saleAmount);
    return {
      result: 'validated',
      response: { test: true, duplicate: Boolean(original), commission, currency },
    };
  }
  const sale = { ...findAttribution(state, campaign, body), orderRef: body.orderRef, saleAmount };
  return createOutcome('created', recordConversion(state, { ...sale, source: 'postback' }));
}

function applyRefund(
  state: State,
  campaign: CampaignRow,
  body: Schemas['RefundRequest'],
): ConversionOutcome {
  const { currency } = campaign;
  const conversion =
    findOrder(state, campaign, body.orderRef) ??
    refusePostback('order_not_found', `orderRef ${body.orderRef} has no conversion`);
  if (conversion.refundRefs.includes(body.refundRef)) return createOutcome('duplicate', conversion);
  requirePending(conversion);

  const refundable = getExcess(conversion.saleAmount ?? '0', conversion.refundedAmount, currency);
  const amount = body.amount ? parseAmount('amount', body.amount, currency) : refundable;
  if (new Decimal(amount).gt(refundable))
    refusePostback('invalid_refund_amount', `amount must be at most ${refundable}, got ${amount}`);

  conversion.refundRefs.push(body.refundRef);
  conversion.refundedAmount = sumAmounts([conversion.refundedAmount, amount], currency);
  const remainder = getExcess(refundable, amount, currency);
  if (isPositiveAmount(remainder)) {
    conversion.commission = calculateCommission(campaign, conversion.terms, remainder);
    publishConversionChange(state, conversion.link);
  } else {
    rejectConversion(state, conversion, null);
  }
  return createOutcome('refunded', conversion);
}

function authenticateCampaign({
  state,
  path,
  body,
  token,
}: PostbackRequest<PostbackBody>): CampaignRow {
  const campaign =
    state.campaigns.find(({ id }) => id === path.campaignId) ?? refuseRequest('invalid_secret');
  const { tracking } = campaign;
  publishTopics(state, campaign.brand.ownerId, ['campaigns']);
  if ([tracking.secret, getPreviousSecret(state, tracking)?.value].includes(body.secret ?? token))
    return campaign;

  tracking.wrongSecretSeenAt = state.now;
  return refuseRequest('invalid_secret');
}

/** Authenticates the request, applies it, and adds the outcome to the campaign's log. */
function handlePostback<Body extends PostbackBody, Response>(
  request: PostbackRequest<Body>,
  applyBody: (state: State, campaign: CampaignRow, body: Body) => Outcome<Response>,
): Response {
  const { state } = request;
  const campaign = authenticateCampaign(request);
  // A form sends `test` as text, and JSON may send `orderRef` as a number.
  const body = {
    ...request.body,
    orderRef: String(request.body.orderRef),
    test: String(request.body.test) === 'true',
  };
  const entry = {
    id: randomUUID(),
    isTest: body.test,
    orderRef: body.orderRef,
    errorCode: null,
    errorMessage: null,
    receivedAt: state.now,
  };
  try {
    const { result, response } = applyBody(state, campaign, body);
    campaign.tracking.log.unshift({ ...entry, result });
    return result === 'created' ? markCreated(request, response) : response;
  } catch (error) {
    if (error instanceof Refusal) {
      campaign.tracking.log.unshift({
        ...entry,
        result: 'refused',
        errorCode: error.body.code,
        errorMessage: error.message,
      });
    }
    throw error;
  }
}

export const postbackHandlers: Handlers = {
  'POST /postback/{campaignId}': (request) => handlePostback(request, applyPostback),
  'POST /postback/{campaignId}/refund': (request) => handlePostback(request, applyRefund),
};
