import './polyfills';

test.each([
  ['en', 1, 'one'],
  ['fr', 0, 'one'],
  ['pt-BR', 1_000_000, 'many'],
  ['zh-Hans', 1, 'other'],
])('the plural form in %s of %d is %s', (language, count, expectedCategory) => {
  expect(new Intl.PluralRules(language).select(count)).toBe(expectedCategory);
});
