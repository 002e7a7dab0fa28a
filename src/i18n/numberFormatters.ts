import type { Money } from '@/api/types';
import { getCurrencyDecimals } from '@/constants/currencies';
import { memoize } from '@/utils/memoize';
import { roundMoney } from '@/utils/money';

import type { Language } from './languages';

export interface NumberFormatters {
  /** Formats a decimal string in full, never abbreviated: `$1,234.50`. */
  formatMoney: (amount: string, currency: string) => string;
  /** Lists amounts in different currencies, which are never summed: `$8.00 + €5.00`. */
  formatMoneyList: (amounts: Money[]) => string;
  formatCount: (count: number) => string;
  /** Abbreviates counts of 10,000 and above: `11.2K`. */
  formatCompactCount: (count: number) => string;
  /** Formats a value from 0 to 100: `'12.5'` gives `12.5%`. */
  formatPercent: (percent: string | number, maxDecimals?: number) => string;
  /** Formats a decimal string as a text field's value: no grouping, the locale's separator. */
  formatDecimalInput: (value: string) => string;
}

const MIN_COMPACT_COUNT = 10_000;

// Hermes on iOS ignores `notation: 'compact'`. Units are in descending order of size.
// prettier-ignore
const COMPACT_UNITS: Record<Language, [size: number, suffix: string][]> = {
  en: [[1e6, 'M'], [1e3, 'K']],
  es: [[1e6, '\u00a0M'], [1e3, '\u00a0mil']],
  fr: [[1e6, '\u00a0M'], [1e3, '\u00a0k']],
  de: [[1e6, '\u00a0Mio.'], [1e3, '\u00a0Tsd.']],
  'pt-BR': [[1e6, '\u00a0mi'], [1e3, '\u00a0mil']],
  it: [[1e6, '\u00a0Mln'], [1e3, 'K']],
  ja: [[1e8, '億'], [1e4, '万']],
  'zh-Hans': [[1e8, '亿'], [1e4, '万']],
};

/** French groups digits with a narrow no-break space, which is barely visible in the app's fonts. */
function widenSpaces(text: string): string {
  return text.replaceAll('\u202f', '\u00a0');
}

export function createNumberFormatters(language: Language, locale: string): NumberFormatters {
  const numberFormat = new Intl.NumberFormat(locale);
  const decimalSeparator = numberFormat.format(0.5).includes(',') ? ',' : '.';

  const getMoneyFormat = memoize((currency: string) => {
    // CLDR and ISO 4217 disagree on the decimals of some currencies, such as HUF and IDR.
    const decimals = getCurrencyDecimals(currency);
    return new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  });
  const getPercentFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits }),
  );

  function formatMoney(amount: string, currency: string): string {
    // Hermes formats through a double, which preserves a rounded amount of up to 15 digits.
    return widenSpaces(getMoneyFormat(currency).format(Number(roundMoney(amount, currency))));
  }

  function formatCount(count: number): string {
    return widenSpaces(numberFormat.format(count));
  }

  function formatCompactCount(count: number): string {
    const unit = COMPACT_UNITS[language].find(([size]) => count >= size);
    if (!unit || count < MIN_COMPACT_COUNT) {
      return formatCount(count);
    }
    const [size, suffix] = unit;
    // Truncate, so that 999,999 is 999.9K and not 1,000K.
    return numberFormat.format(Math.floor((count * 10) / size) / 10) + suffix;
  }

  return {
    formatMoney,
    formatMoneyList: (amounts) =>
      amounts.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + '),
    formatCount,
    formatCompactCount,
    formatPercent: (percent, maxDecimals = 2) =>
      getPercentFormat(maxDecimals).format(Number(percent) / 100),
    formatDecimalInput: (value) => value.replace('.', decimalSeparator),
  };
}
