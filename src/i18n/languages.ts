export const LANGUAGES = ['en', 'es', 'fr', 'de', 'pt-BR', 'it', 'ja', 'zh-Hans'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language; these are never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  'pt-BR': 'Português (Brasil)',
  it: 'Italiano',
  ja: '日本語',
  'zh-Hans': '简体中文',
};

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.toLowerCase().split('-')[0];
}

/** Matches a BCP 47 tag by its primary subtag, so `pt-PT` gives `pt-BR`. */
export function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => getPrimarySubtag(language) === getPrimarySubtag(languageTag));
}

/** Returns the chosen language, else the first supported one of `deviceTags`, else English. */
export function resolveLanguage(preference: LanguagePreference, deviceTags: string[]): Language {
  if (preference !== 'system') {
    return preference;
  }
  return deviceTags.map(findLanguage).find(Boolean) ?? DEFAULT_LANGUAGE;
}

/**
 * Returns the locale for numbers and dates: the device's regional variant of `language` if it
 * has one, because `es-MX` writes 1,234.50 where `es` writes 1234,50.
 */
export function resolveFormatLocale(language: Language, deviceTags: string[]): string {
  return deviceTags.find((tag) => findLanguage(tag) === language) ?? language;
}
