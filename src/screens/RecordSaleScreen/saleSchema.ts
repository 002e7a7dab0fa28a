import { object, type ObjectSchema, string } from 'yup';

import type { Campaign } from '@/api/types';
import { i18n } from '@/i18n';
import { createAmountSchema } from '@/utils/validation';

const LINK_URL_PATTERN = /\/r\/([a-z\d]{8})(?:[/?#\s]|$)/i;

export interface SaleValues {
  linkCode: string;
  saleAmount?: string;
}

/** Returns the code in a promoter's link URL, or undefined for any other text. */
export function extractLinkCode(text: string): string | undefined {
  return LINK_URL_PATTERN.exec(text)?.[1]?.toUpperCase();
}

function normalizeLinkCode(input: string): string {
  return extractLinkCode(input) ?? input.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}

const linkCodeSchema = string()
  .transform(normalizeLinkCode)
  .defined(() => i18n.t('recordSale.linkCode.length'))
  .matches(/^[A-Z\d]{8}$/, () => i18n.t('recordSale.linkCode.length'))
  .matches(/^[^0O1IL]*$/, () => i18n.t('recordSale.linkCode.characters'));

export function createSaleSchema({
  commissionType,
  currency,
}: Pick<Campaign, 'commissionType' | 'currency'>): ObjectSchema<SaleValues> {
  const amountSchema = createAmountSchema(currency);

  return object({
    linkCode: linkCodeSchema,
    saleAmount: commissionType === 'percent' ? amountSchema : amountSchema.optional(),
  });
}
