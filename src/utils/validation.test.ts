import { object, ref } from 'yup';

import {
  createAmountSchema,
  createCodeSchema,
  createEmailSchema,
  createIntegerSchema,
  createPercentSchema,
  createTextSchema,
  createUrlSchema,
} from './validation';

describe('createAmountSchema', () => {
  test('normalizes a decimal comma', () => {
    expect(createAmountSchema('EUR').validateSync(' 0,91 ')).toBe('0.91');
  });

  test.each([
    ['   ', 'Fill in this field.'],
    ['1,234', 'The separator could mean thousands or decimals.'],
    ['0', 'Enter a number above 0.'],
    ['-1', 'The number can’t be negative.'],
    ['0.125', 'Use at most 2 decimals.'],
    ['1000000000000', 'That number is too large.'],
  ])('refuses %j with its cause', (input, expectedMessage) => {
    expect(() => createAmountSchema('USD').validateSync(input)).toThrow(expectedMessage);
  });

  test('takes the decimals from a sibling currency field', () => {
    const schema = object({ amount: createAmountSchema(ref<string>('currency')) });

    expect(() => schema.validateSync({ amount: '8.5', currency: 'JPY' })).toThrow(
      'JPY has no decimals.',
    );
  });

  test('casts a blank optional amount to undefined', () => {
    expect(createAmountSchema('USD').optional().validateSync(' ')).toBeUndefined();
  });
});

describe('createPercentSchema', () => {
  test.each(['12,5', '12.5 %', '１２．５％'])('accepts %j', (input) => {
    expect(createPercentSchema().validateSync(input)).toBe('12.5');
  });

  test.each(['0', '100.01'])('refuses %j as out of range', (input) => {
    expect(createPercentSchema().isValidSync(input)).toBe(false);
  });
});

test.each(['0', '91', '1.5'])('createIntegerSchema refuses %j and names the range', (input) => {
  expect(() => createIntegerSchema({ min: 1, max: 90 }).validateSync(input)).toThrow(
    'Enter a whole number from 1 to 90.',
  );
});

test('createTextSchema counts a surrogate pair as one character', () => {
  expect(createTextSchema({ max: 3 }).isValidSync('𠮷野家')).toBe(true);
});

test('createEmailSchema ignores letter case and surrounding spaces', () => {
  expect(createEmailSchema().validateSync(' Ana@Example.COM ')).toBe('ana@example.com');
});

test.each(['ana', 'ana@example', 'ana@example,com'])('createEmailSchema refuses %j', (input) => {
  expect(createEmailSchema().isValidSync(input)).toBe(false);
});

test('createCodeSchema accepts spaces and full-width digits', () => {
  expect(createCodeSchema().validateSync('１２３ 456')).toBe('123456');
});

test('createUrlSchema adds a missing scheme', () => {
  expect(createUrlSchema().validateSync('shop.example/p')).toBe('https://shop.example/p');
});
