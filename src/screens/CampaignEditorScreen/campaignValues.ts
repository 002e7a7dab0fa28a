import type {
  Brand,
  Campaign,
  Category,
  CommissionType,
  ConversionEvent,
  CreateCampaignRequest,
  UpdateCampaignRequest,
} from '@/api/types';
import { sellsOnlyInPerson } from '@/utils/campaign';

import { campaignSchema, createCommissionSchema } from './campaignSchema';

/** The editor's fields as the user typed them. */
export interface CampaignValues {
  title: string;
  destinationUrl: string;
  commissionType: CommissionType;
  commissionValue: string;
  conversionEvent: ConversionEvent;
  cookieDays: string;
  holdDays: string;
  budgetCap: string;
  currency: string;
  category: Category;
  acceptsLinkCodes: boolean;
  description: string;
  terms: string;
}

export function getDefaultValues(brand: Brand, currency: string): CampaignValues {
  const isInPerson = sellsOnlyInPerson(brand);

  return {
    title: '',
    destinationUrl: brand.website ?? '',
    commissionType: 'percent',
    commissionValue: '',
    conversionEvent: isInPerson ? 'visit' : 'signup',
    cookieDays: '30',
    holdDays: '14',
    budgetCap: '',
    currency,
    category: brand.category,
    acceptsLinkCodes: isInPerson,
    description: '',
    terms: '',
  };
}

export function getCampaignValues(
  campaign: Campaign,
  formatDecimalInput: (value: string) => string,
): CampaignValues {
  return {
    title: campaign.title,
    destinationUrl: campaign.destinationUrl ?? '',
    commissionType: campaign.commissionType,
    commissionValue: formatDecimalInput(campaign.commissionValue),
    conversionEvent: campaign.conversionEvent,
    cookieDays: String(campaign.cookieDays),
    holdDays: String(campaign.holdDays),
    budgetCap: formatDecimalInput(campaign.budgetCap ?? ''),
    currency: campaign.currency,
    category: campaign.category,
    acceptsLinkCodes: campaign.acceptsLinkCodes,
    description: campaign.description,
    terms: campaign.terms ?? '',
  };
}

/** Returns the commission as a decimal string, or undefined while the typed value is invalid. */
export function parseCommissionValue({
  commissionType,
  commissionValue,
  currency,
}: CampaignValues): string | undefined {
  const schema = createCommissionSchema(commissionType, currency);
  return schema.isValidSync(commissionValue) ? schema.cast(commissionValue) : undefined;
}

/** `values` must be valid. Empty optional fields become null, which also clears them on update. */
export function buildCreateRequest(values: CampaignValues): CreateCampaignRequest {
  const fields = campaignSchema.cast(values);

  return {
    ...fields,
    destinationUrl: fields.destinationUrl ?? null,
    cookieDays: Number(fields.cookieDays),
    holdDays: Number(fields.holdDays),
    budgetCap: fields.budgetCap ?? null,
    description: fields.description ?? '',
    terms: fields.terms ?? null,
  };
}

/** Holds only the changed fields, so that a form opened on cached data reverts no newer edit. */
export function buildUpdateRequest(
  values: CampaignValues,
  savedValues: CampaignValues,
): UpdateCampaignRequest {
  const isChanged = (name: keyof CampaignValues): boolean => values[name] !== savedValues[name];
  const entries = Object.entries(buildCreateRequest(values));

  return Object.fromEntries(entries.filter(([name]) => isChanged(name as keyof CampaignValues)));
}
