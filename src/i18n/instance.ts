import './polyfills';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE, findLanguage, type Language } from './languages';
import { resources } from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export const i18n = createInstance();

// With bundled resources and `initAsync: false`, initialization completes synchronously.
void i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  load: 'currentOnly',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

/** Returns the language that the app is currently shown in. */
export function getLanguage(): Language {
  return findLanguage(i18n.language) ?? DEFAULT_LANGUAGE;
}
