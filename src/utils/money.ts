import { Decimal } from 'decimal.js';

import { getCurrencyDecimals } from '@/constants/currencies';

/** Rounds half-up to the decimals of `currency`, as the server does. */
export function roundMoney(amount: string | Decimal, currency: string): string {
  return new Decimal(amount).toFixed(getCurrencyDecimals(currency), Decimal.ROUND_HALF_UP);
}

export function isPositiveAmount(amount: string): boolean {
  return new Decimal(amount).greaterThan(0);
}

/** Calculates a percent commission for previews. Recorded commissions come from the server. */
export function calculatePercentCommission(
  saleAmount: string,
  percent: string,
  currency: string,
): string {
  return roundMoney(new Decimal(saleAmount).times(percent).dividedBy(100), currency);
}
