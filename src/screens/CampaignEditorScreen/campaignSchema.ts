import { boolean, mixed, object, ref, string, type StringSchema } from 'yup';

import type { Category, CommissionType, ConversionEvent } from '@/api/types';
import { i18n } from '@/i18n';
import {
  createAmountSchema,
  createIntegerSchema,
  createPercentSchema,
  createTextSchema,
  createUrlSchema,
} from '@/utils/validation';

const MAX_TEXT_LENGTH = 2000;

export const DAY_COUNT_SCHEMAS = {
  cookieDays: createIntegerSchema({ min: 1, max: 90 }),
  holdDays: createIntegerSchema({ min: 0, max: 60 }),
};

export function createCommissionSchema(
  commissionType: CommissionType,
  currency: string,
): StringSchema<string> {
  return commissionType === 'percent' ? createPercentSchema() : createAmountSchema(currency);
}

export const campaignSchema = object({
  title: createTextSchema({ min: 3, max: 80 }),
  destinationUrl: createUrlSchema()
    .optional()
    .when('acceptsLinkCodes', {
      is: false,
      then: (schema) => schema.defined(() => i18n.t('editor.destination.required')),
    }),
  commissionType: mixed<CommissionType>().defined(),
  commissionValue: string()
    .defined()
    .when(['commissionType', 'currency'], ([commissionType, currency]) =>
      createCommissionSchema(commissionType, currency),
    ),
  conversionEvent: mixed<ConversionEvent>().defined(),
  ...DAY_COUNT_SCHEMAS,
  budgetCap: createAmountSchema(ref('currency')).optional(),
  currency: string().defined(),
  category: mixed<Category>().defined(),
  acceptsLinkCodes: boolean().defined(),
  description: createTextSchema({ max: MAX_TEXT_LENGTH }).optional(),
  terms: createTextSchema({ max: MAX_TEXT_LENGTH }).optional(),
});
