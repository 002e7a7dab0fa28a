import { getFormatters } from './useFormatters';

const english = getFormatters('en');

test.each([
  ['en', '1234567.89', 'USD', '$1,234,567.89'],
  ['en', '999999999999.99', 'USD', '$999,999,999,999.99'],
  ['en', '1.005', 'USD', '$1.01'],
  ['en', '1500.50', 'IDR', 'IDR\u00a01,500.50'],
  ['de', '1234.50', 'EUR', '1.234,50\u00a0€'],
  ['fr', '1234.50', 'EUR', '1\u00a0234,50\u00a0€'],
  ['ja', '240', 'JPY', '￥240'],
] as const)('formatMoney in %s shows %s %s as %s', (language, amount, currency, expectedText) => {
  expect(getFormatters(language).formatMoney(amount, currency)).toBe(expectedText);
});

test.each([
  ['en', 9999, '9,999'],
  ['en', 11_240, '11.2K'],
  ['en', 999_999, '999.9K'],
  ['de', 2_500_000, '2,5\u00a0Mio.'],
  ['ja', 112_400, '11.2万'],
] as const)('formatCompactCount in %s shows %d as %s', (language, count, expectedText) => {
  expect(getFormatters(language).formatCompactCount(count)).toBe(expectedText);
});

test('formatPercent rounds to maxDecimals', () => {
  expect(english.formatPercent(3.275, 1)).toBe('3.3%');
});

test('formatDecimalInput uses the decimal separator of the locale without grouping', () => {
  expect(getFormatters('de').formatDecimalInput('1234.50')).toBe('1234,50');
});

test.each([
  ['percent', '12.00', '12% of sale'],
  ['fixed', '8.00', '$8.00 per signup'],
] as const)('formatCommission describes a %s commission', (type, value, expectedText) => {
  const terms = { commissionType: type, commissionValue: value, currency: 'USD' };

  expect(english.formatCommission({ ...terms, conversionEvent: 'signup' })).toBe(expectedText);
});

describe('dates', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-22T12:00:00') }));
  afterEach(() => jest.useRealTimers());

  test('formatUtcDay uses the UTC date of a timestamp', () => {
    expect(english.formatUtcDay('2027-03-01T23:30:00-05:00')).toBe('Mar 2');
  });

  test('formatDate adds the year outside the current year', () => {
    expect(english.formatDate('2026-12-15T12:00:00')).toBe('Dec 15, 2026');
  });

  test.each([
    ['2027-03-22T12:03:00', 'Just now'],
    ['2027-03-22T11:59:00', '1 minute ago'],
    ['2027-03-22T07:00:00', '5 hours ago'],
    ['2027-03-20T11:00:00', '2 days ago'],
    ['2027-03-01T12:00:00', 'Mar 1'],
  ])('formatRelativeTime shows %s as %s', (timestamp, expectedText) => {
    expect(english.formatRelativeTime(timestamp)).toBe(expectedText);
  });
});
