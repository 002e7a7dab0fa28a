import { SUPPORTED_CURRENCIES } from '@/constants/currencies';

import cldrNames from './cldrNames.json';
import { LANGUAGES } from './languages';

test.each(LANGUAGES)('%s names every supported currency', (language) => {
  expect(new Set(Object.keys(cldrNames[language].currencies))).toEqual(
    new Set(SUPPORTED_CURRENCIES),
  );
});

test.each(LANGUAGES)('%s names the 249 countries of ISO 3166-1 and Kosovo', (language) => {
  expect(Object.keys(cldrNames[language].countries)).toHaveLength(250);
});
