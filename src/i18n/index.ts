export { getLanguage, i18n } from './instance';
export { LanguageProvider, useLanguagePreference } from './LanguageProvider';
export { LANGUAGE_NAMES, LANGUAGES, type Language, type LanguagePreference } from './languages';
export { isSupportedCountry, useDisplayNames } from './useDisplayNames';
export { getFormatters, useFormatters, type Formatters } from './useFormatters';
