import { Decimal } from 'decimal.js';

import type { Money } from '@/api/types';
import { isPositiveAmount, roundMoney } from '@/utils/money';

import type { ConversionRow, ConversionState } from '../state';

export const OWED_STATES: ConversionState[] = ['awaiting_funds', 'available', 'processing'];
export const APPROVED_STATES: ConversionState[] = [...OWED_STATES, 'paid'];
const EARNING_STATES: ConversionState[] = ['pending', ...APPROVED_STATES];

export function sumAmounts(amounts: string[], currency: string): string {
  return roundMoney(Decimal.sum(0, ...amounts), currency);
}

/** Returns the part of `amount` above `threshold`, or zero. */
export function getExcess(amount: string, threshold: string, currency: string): string {
  return roundMoney(Decimal.max(0, Decimal.sub(amount, threshold)), currency);
}

export function filterByState(
  conversions: ConversionRow[],
  states: ConversionState[],
): ConversionRow[] {
  return conversions.filter((conversion) => states.includes(conversion.state));
}

export function sumCommission(
  conversions: ConversionRow[],
  currency: string,
  states = EARNING_STATES,
): string {
  const amounts = filterByState(conversions, states)
    .filter((conversion) => conversion.currency === currency)
    .map((conversion) => conversion.commission);
  return sumAmounts(amounts, currency);
}

export function listCurrencies(rows: { currency: string }[]): string[] {
  return [...new Set(rows.map((row) => row.currency))].sort();
}

/** Returns one item for each currency of `rows` whose amount is above zero. */
export function listMoney(
  rows: { currency: string }[],
  getAmount: (currency: string) => string,
): Money[] {
  return listCurrencies(rows)
    .map((currency) => ({ amount: getAmount(currency), currency }))
    .filter(({ amount }) => isPositiveAmount(amount));
}
