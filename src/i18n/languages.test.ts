import { resolveFormatLocale, resolveLanguage } from './languages';

test('the chosen language overrides the device language', () => {
  expect(resolveLanguage('ja', ['de-DE'])).toBe('ja');
});

test.each([
  ['pt-PT', 'pt-BR'],
  ['zh-Hans-SG', 'zh-Hans'],
  ['de-CH', 'de'],
])('the device language %s resolves to %s', (deviceTag, expectedLanguage) => {
  expect(resolveLanguage('system', [deviceTag])).toBe(expectedLanguage);
});

test('an unsupported first device language falls back to the next one', () => {
  expect(resolveLanguage('system', ['nl-BE', 'fr-BE'])).toBe('fr');
});

test('English is the fallback when no device language is supported', () => {
  expect(resolveLanguage('system', ['ko-KR'])).toBe('en');
});

test('formats follow the device variant of the language', () => {
  expect(resolveFormatLocale('es', ['es-MX'])).toBe('es-MX');
});

test('formats ignore a device locale of another language', () => {
  expect(resolveFormatLocale('de', ['en-US'])).toBe('de');
});
