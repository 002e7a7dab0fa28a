import { parseDecimalInput } from './parseDecimalInput';

test.each([
  ['0,91', '0.91'],
  ['１２', '12'],
  ['１２．５', '12.5'],
  ['12。5', '12.5'],
  ['  8.00 ', '8'],
  ['.5', '0.5'],
  ['5,', '5'],
  ['007', '7'],
  ['0,125', '0.125'],
  ['1,234.56', '1234.56'],
  ['1.234,56', '1234.56'],
  ['1\u202f234,56', '1234.56'],
  ['1’234.56', '1234.56'],
  ['1,234,567', '1234567'],
  ['1.234.567', '1234567'],
  ['1,23,456.78', '123456.78'],
  ['999999999999.99', '999999999999.99'],
])('parses %j as %s', (input, expectedValue) => {
  expect(parseDecimalInput(input)).toEqual({ value: expectedValue });
});

test.each(['1,234', '1.234', '12,500', '１，２３４'])('reports %j as ambiguous', (input) => {
  expect(parseDecimalInput(input)).toEqual({ error: 'ambiguous' });
});

test.each(['-5', '− 5.00'])('reports %j as negative', (input) => {
  expect(parseDecimalInput(input)).toEqual({ error: 'negative' });
});

test.each(['', '.', 'ten', '1e3', '0x10', '1.2.3', '12 5', '1,2345.6'])(
  'reports %j as invalid',
  (input) => {
    expect(parseDecimalInput(input)).toEqual({ error: 'invalid' });
  },
);
