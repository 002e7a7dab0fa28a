// Yup schemas for text fields. Each is required unless `.optional()` is called on it, and
// `schema.cast(input)` returns the normalized value that the API expects. Messages are
// functions, so a schema can be a module constant and still follow the current language.
import { Decimal } from 'decimal.js';
import { string, type Reference, type StringSchema, type TestContext } from 'yup';

import { getCurrencyDecimals } from '@/constants/currencies';
import { i18n } from '@/i18n/instance';

import { normalizeUrl } from './normalizeUrl';
import { parseDecimalInput } from './parseDecimalInput';

const AMOUNT_LIMIT = '1e12';
const MAX_DECIMALS = 2;
const MAX_EMAIL_LENGTH = 254;
const MAX_URL_LENGTH = 2000;

type TextSchema = StringSchema<string>;

function createRequiredSchema(): TextSchema {
  return string()
    .transform((input: string | null) => input?.trim() || undefined)
    .defined(() => i18n.t('validation.required'));
}

/** Adds a test that fails with the message from `findError`, if that returns one. */
function addRule(
  schema: TextSchema,
  findError: (value: string, context: TestContext) => string | undefined,
): TextSchema {
  return schema.test((value: string | undefined, context) => {
    const message = value === undefined ? undefined : findError(value, context);
    return message === undefined || context.createError({ message: () => message });
  });
}

function createDecimalSchema(
  findError: (value: Decimal, context: TestContext) => string | undefined,
  removeUnit: (input: string) => string = (input) => input,
): TextSchema {
  const schema = createRequiredSchema().transform(
    (input?: string) => input && (parseDecimalInput(removeUnit(input)).value ?? input),
  );
  return addRule(schema, (_, context) => {
    const { value, error } = parseDecimalInput(removeUnit(String(context.originalValue)));
    return error ? i18n.t(`validation.number.${error}`) : findError(new Decimal(value), context);
  });
}

/** Trimmed text. Lengths are counted in code points, as on the server. */
export function createTextSchema({ min = 1, max }: { min?: number; max: number }): TextSchema {
  return addRule(createRequiredSchema(), (text) => {
    const { length } = Array.from(text);
    if (length < min) {
      return i18n.t('validation.tooShort', { min });
    }
    return length > max ? i18n.t('validation.tooLong', { max }) : undefined;
  });
}

export function createEmailSchema(): TextSchema {
  return createTextSchema({ max: MAX_EMAIL_LENGTH })
    .transform((input?: string) => input?.normalize('NFKC').toLowerCase())
    .matches(/^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/, () => i18n.t('validation.email'));
}

/** A six-digit code from an email. Spaces and full-width digits are accepted. */
export function createCodeSchema(): TextSchema {
  return createRequiredSchema()
    .transform((input?: string) => input?.normalize('NFKC').replace(/[\s-]/g, ''))
    .matches(/^\d{6}$/, () => i18n.t('validation.code'));
}

export function createUrlSchema(): TextSchema {
  const schema = createTextSchema({ max: MAX_URL_LENGTH }).transform(
    (input?: string) => input && (normalizeUrl(input) ?? input),
  );
  return addRule(schema, (url) => (normalizeUrl(url) ? undefined : i18n.t('validation.url')));
}

export function createIntegerSchema({ min, max }: { min: number; max: number }): TextSchema {
  return createDecimalSchema((value) =>
    value.isInteger() && value.gte(min) && value.lte(max)
      ? undefined
      : i18n.t('validation.integerRange', { min, max }),
  );
}

function findPercentError(percent: Decimal): string | undefined {
  if (percent.isZero()) {
    return i18n.t('validation.number.notPositive');
  }
  if (percent.gt(100)) {
    return i18n.t('validation.number.percentTooLarge');
  }
  if (percent.decimalPlaces() > MAX_DECIMALS) {
    return i18n.t('validation.number.tooManyDecimals');
  }
  return undefined;
}

/** A percent above 0 and at most 100, with or without its sign. */
export function createPercentSchema(): TextSchema {
  return createDecimalSchema(findPercentError, (input) => input.replace(/[%％]\s*$/, ''));
}

/** An amount in `currency`, which is a code or a `ref` to the sibling field that holds one. */
export function createAmountSchema(currency: string | Reference<string>): TextSchema {
  return createDecimalSchema((amount, context) => {
    const currencyCode = context.resolve(currency);
    const decimals = getCurrencyDecimals(currencyCode);
    if (amount.isZero()) {
      return i18n.t('validation.number.notPositive');
    }
    if (amount.gte(AMOUNT_LIMIT)) {
      return i18n.t('validation.number.tooLarge');
    }
    if (amount.decimalPlaces() > decimals) {
      return decimals === 0
        ? i18n.t('validation.number.noDecimals', { currency: currencyCode })
        : i18n.t('validation.number.tooManyDecimals');
    }
    return undefined;
  });
}
