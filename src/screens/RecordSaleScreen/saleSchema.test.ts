import { createSaleSchema, extractLinkCode } from './saleSchema';

const fixedSchema = createSaleSchema({ commissionType: 'fixed', currency: 'USD' });

test.each([
  'K7M2QX9A',
  ' k7m2 qx9a ',
  'K7M2-QX9A',
  'Ｋ７Ｍ２ＱＸ９Ａ',
  'https://vouchmint.example/r/K7M2QX9A',
  'https://vouchmint.example/r/k7m2qx9a?c=instagram&to=https%3A%2F%2Fshop.example',
])('%j is read as the code K7M2QX9A', (linkCode) => {
  expect(fixedSchema.validateSync({ linkCode }).linkCode).toBe('K7M2QX9A');
});

test.each([
  ['', '8 letters and digits'],
  ['K7M2QX9', '8 letters and digits'],
  ['K7M2QX9O', 'never contain'],
])('the code %j is refused with "%s"', (linkCode, expectedMessage) => {
  expect(() => fixedSchema.validateSync({ linkCode })).toThrow(expectedMessage);
});

test('a percent commission requires the sale amount', () => {
  const schema = createSaleSchema({ commissionType: 'percent', currency: 'USD' });

  expect(() => schema.validateSync({ linkCode: 'K7M2QX9A' })).toThrow('Fill in this field');
});

test.each(['https://shop.example/menu', 'https://vouchmint.example/r/K7M2QX9AB'])(
  '%s holds no link code',
  (text) => {
    expect(extractLinkCode(text)).toBeUndefined();
  },
);
