import { normalizeUrl } from './normalizeUrl';

test.each([
  ['shop.example/p', 'https://shop.example/p'],
  ['  shop.example  ', 'https://shop.example'],
  ['shop.example:8443/p', 'https://shop.example:8443/p'],
  ['Https://shop.example/p?sale#reviews', 'https://shop.example/p?sale#reviews'],
  [
    'shop.example/p?next=https://other.example',
    'https://shop.example/p?next=https://other.example',
  ],
  ['bäckerei.example/brot', 'https://bäckerei.example/brot'],
  ['http://localhost:3000', 'http://localhost:3000'],
])('normalizes %j to %s', (input, expectedUrl) => {
  expect(normalizeUrl(input)).toBe(expectedUrl);
});

test.each([
  '',
  'shop',
  'my shop.example',
  'ftp://shop.example',
  'javascript:alert(1)',
  'sales@shop.example',
])('refuses %j', (input) => {
  expect(normalizeUrl(input)).toBeUndefined();
});
