import type { TFunction } from 'i18next';

import type { Campaign } from '@/api/types';

import type { NumberFormatters } from './numberFormatters';

export type CommissionTerms = Pick<
  Campaign,
  'commissionType' | 'commissionValue' | 'currency' | 'conversionEvent'
>;

export interface CommissionFormatters {
  /** `12% of sale` or `$8.00 per signup`. */
  formatCommission: (terms: CommissionTerms) => string;
  /** `12%` or `$8.00`. */
  formatCommissionValue: (terms: CommissionTerms) => string;
  /** `of sale` or `per signup`: the caption under a value. */
  formatCommissionUnit: (terms: CommissionTerms) => string;
}

function getUnitKey(terms: CommissionTerms): 'percent' | CommissionTerms['conversionEvent'] {
  return terms.commissionType === 'percent' ? 'percent' : terms.conversionEvent;
}

export function createCommissionFormatters(
  { formatMoney, formatPercent }: NumberFormatters,
  t: TFunction,
): CommissionFormatters {
  function formatCommissionValue(terms: CommissionTerms): string {
    return terms.commissionType === 'percent'
      ? formatPercent(terms.commissionValue)
      : formatMoney(terms.commissionValue, terms.currency);
  }

  return {
    formatCommission: (terms) =>
      t(`commission.sentence.${getUnitKey(terms)}`, { value: formatCommissionValue(terms) }),
    formatCommissionValue,
    formatCommissionUnit: (terms) => t(`commission.unit.${getUnitKey(terms)}`),
  };
}
