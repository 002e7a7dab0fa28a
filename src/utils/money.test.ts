import { calculatePercentCommission } from './money';

test.each([
  ['12', '50.00', 'USD', '6.00'],
  ['10', '10.05', 'USD', '1.01'],
  ['12', '1999', 'JPY', '240'],
  ['99.99', '999999999999.99', 'USD', '999899999999.99'],
])('%s percent of %s %s is %s', (percent, saleAmount, currency, expectedCommission) => {
  expect(calculatePercentCommission(saleAmount, percent, currency)).toBe(expectedCommission);
});
