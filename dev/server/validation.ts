import { Decimal } from 'decimal.js';

import { getCurrencyDecimals } from '@/constants/currencies';
import { isPositiveAmount, roundMoney } from '@/utils/money';
import { normalizeUrl } from '@/utils/normalizeUrl';

import { refuseField } from './errors';

export function parseText(
  field: string,
  input: string,
  minLength: number,
  maxLength: number,
): string {
  const text = input.trim();
  const { length } = [...text];
  if (length < minLength || length > maxLength)
    refuseField(field, `Use ${minLength} to ${maxLength} characters.`);
  return text;
}

export function parseUrl(field: string, input: string | null): string | null {
  if (!input) return null;
  const url =
    normalizeUrl(input) ?? refuseField(field, 'Enter a web address, such as shop.example/sale.');
  return new URL(url).href;
}

export function parseEmail(input: string): string {
  const email = input.trim().toLowerCase();
  if (!/^\S+@\S+\.\S+$/.test(email))
    refuseField('email', 'Enter an email address, such as name@example.com.');
  return email;
}

export function isDecimal(input: string | number): boolean {
  return /^\d+(\.\d+)?$/.test(String(input));
}

export function parsePositiveAmount(
  field: string,
  input: string | number,
  currency: string,
): string {
  if (!isDecimal(input) || !isPositiveAmount(String(input)))
    refuseField(field, 'Enter an amount above 0.');
  const decimals = getCurrencyDecimals(currency);
  if (new Decimal(input).decimalPlaces() > decimals) {
    refuseField(field, `${currency} amounts have at most ${decimals} decimals.`);
  }
  return roundMoney(String(input), currency);
}
