// The defaults, validation and effects of the editor's fields.
import { randomUUID } from 'node:crypto';

import { Decimal } from 'decimal.js';

import type { Brand, UpdateCampaignRequest } from '@/api/types';
import { DEFAULT_CURRENCY } from '@/constants/currencies';

import { requireUser } from './access';
import { enforceBudget, generateSecret } from './domain/campaigns';
import { announceCampaignChange } from './domain/notifications';
import { refuseField, refuseRequest } from './errors';
import type { BaseRequest } from './http';
import type { CampaignRow, State } from './state';
import { isDecimal, parsePositiveAmount, parseText, parseUrl } from './validation';

type EditableFields = Pick<CampaignRow, keyof UpdateCampaignRequest>;

const FIELDS_FIXED_AT_PUBLICATION = ['commissionType', 'currency'] as const;

function parsePercent(field: string, input: string): string {
  const percent = new Decimal(isDecimal(input) ? input : 0);
  if (percent.isZero() || percent.gt(100))
    refuseField(field, 'Enter a percent above 0 and up to 100.');
  return percent.toFixed();
}

/** Returns a validated and normalized copy of `campaign` with `changes` applied. */
export function applyChanges(campaign: CampaignRow, changes: object): CampaignRow {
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

export function editCampaign(state: State, campaign: CampaignRow, changes: object): void {
  if (campaign.status === 'archived') refuseRequest('campaign_archived');
  const previousValue = campaign.commissionValue;
  const { commissionType, commissionValue, currency } = Object.assign(
    campaign,
    applyChanges(campaign, changes),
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
}

export function getDefaultFields(request: BaseRequest, brand: Brand): EditableFields {
  return {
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
  };
}

export function buildEmptyDraft(request: BaseRequest, brand: Brand): CampaignRow {
  return {
    ...getDefaultFields(request, brand),
    id: randomUUID(),
    brandId: brand.id,
    brand,
    requestId: null,
    status: 'draft',
    pauseReason: null,
    publishedAt: null,
    createdAt: request.state.now,
    tracking: { secret: generateSecret(), previousSecret: null, wrongSecretSeenAt: null, log: [] },
  };
}
