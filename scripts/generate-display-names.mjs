// Writes src/i18n/cldrNames.json: country and currency names in every app language.
// The names come from the Unicode CLDR data in Node's ICU (https://cldr.unicode.org),
// copyright Unicode, Inc., under the Unicode License v3 (https://www.unicode.org/license.txt).
import { readFileSync, writeFileSync } from 'node:fs';

const LANGUAGES = ['en', 'es', 'fr', 'de', 'pt-BR', 'it', 'ja', 'zh-Hans'];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// CLDR regions that ISO 3166-1 does not assign, other than XK (Kosovo), which devices report.
const NON_ISO_REGIONS = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

const currencyCodesUrl = new URL('../src/constants/currencyCodes.json', import.meta.url);
const outputUrl = new URL('../src/i18n/cldrNames.json', import.meta.url);

function listCountries() {
  const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const isDeprecated = (code) => new Intl.Locale(`und-${code}`).region !== code;
  return LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
    (code) => regionNames.of(code) && !isDeprecated(code) && !NON_ISO_REGIONS.includes(code),
  );
}

/** Maps each of `codes` to its name, in the alphabetical order of `language`. */
function buildNames(language, type, codes) {
  const displayNames = new Intl.DisplayNames(language, { type });
  const capitalize = (name) => name[0].toLocaleUpperCase(language) + name.slice(1);
  const entries = codes.map((code) => [code, capitalize(displayNames.of(code))]);
  entries.sort(([, left], [, right]) => left.localeCompare(right, language));
  return Object.fromEntries(entries);
}

const countries = listCountries();
const currencies = Object.values(JSON.parse(readFileSync(currencyCodesUrl, 'utf8'))).flat();
const output = {
  source: `Unicode CLDR ${process.versions.cldr}, copyright Unicode, Inc., Unicode License v3`,
};
for (const language of LANGUAGES) {
  output[language] = {
    countries: buildNames(language, 'region', countries),
    currencies: buildNames(language, 'currency', currencies),
  };
}
writeFileSync(outputUrl, `${JSON.stringify(output)}\n`);
