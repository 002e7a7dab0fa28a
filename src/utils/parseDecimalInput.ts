import { Decimal } from 'decimal.js';
import { make, type Brand } from 'ts-brand';

/** A non-negative decimal in the API's form: ASCII digits, an optional point, no grouping. */
export type DecimalString = Brand<string, 'DecimalString'>;

export type DecimalInputResult =
  | { value: DecimalString; error?: never }
  | { value?: never; error: 'invalid' | 'ambiguous' | 'negative' };

const toDecimalString = make<DecimalString>();

// `1,234` and `1.234` are 1234 in some locales and a little over 1 in others.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

// Each pattern captures the integer part and the fraction. Groups of 2 are Indian lakh and crore.
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];

/** Parses a number typed in any of the app's locales. Ambiguous input is an error, not a guess. */
export function parseDecimalInput(input: string): DecimalInputResult {
  // NFKC converts full-width digits and no-break spaces, but not the ideographic full stop.
  const text = input.normalize('NFKC').replace(/。/g, '.').trim();

  if (/^[-−]\s*[\d.,]/.test(text)) {
    return { error: 'negative' };
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    return { error: 'ambiguous' };
  }
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) {
    return { error: 'invalid' };
  }

  const [, integerPart = '', fraction = ''] = match;
  const decimal = new Decimal(`0${integerPart.replace(/\D/g, '')}.${fraction}0`);
  return { value: toDecimalString(decimal.toFixed()) };
}
