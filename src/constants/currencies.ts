import currencyCodes from './currencyCodes.json';

export const DEFAULT_CURRENCY = 'USD';

/** The current ISO 4217 currencies with two decimals or none; the server accepts the same set. */
export const SUPPORTED_CURRENCIES = [...currencyCodes.zeroDecimals, ...currencyCodes.twoDecimals];

export function isSupportedCurrency(currency: string): boolean {
  return SUPPORTED_CURRENCIES.includes(currency);
}

export function getCurrencyDecimals(currency: string): 0 | 2 {
  return currencyCodes.zeroDecimals.includes(currency) ? 0 : 2;
}
