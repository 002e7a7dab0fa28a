import './polyfills';

import { resources } from './locales';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function getPlaceholders(text = '') {
  return new Set(text.match(/\{\{.*?\}\}/g));
}

const englishMessages = new Map(flattenMessages(resources.en.translation));

describe.each(Object.entries(resources))('%s', (language, { translation }) => {
  const messages = flattenMessages(translation);

  test('has each English key, in each of its own plural forms, and no other', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(new Set(messages.map(([key]) => key))).toEqual(new Set(expectedKeys));
  });

  test('has the placeholders of the English text in each message', () => {
    const expectedPlaceholders = messages.map(([key]) => [
      key,
      getPlaceholders(
        englishMessages.get(key) ?? englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')),
      ),
    ]);

    expect(messages.map(([key, text]) => [key, getPlaceholders(text)])).toEqual(
      expectedPlaceholders,
    );
  });
});
