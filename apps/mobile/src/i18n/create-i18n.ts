import type { Language } from '@festival-tables/domain';
import { createInstance, type i18n } from 'i18next';

import * as german from './de';
import * as english from './en';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const CATALOGS: Record<Language, Translation<typeof english>> = { en: english, de: german };

/**
 * Hermes lacks Intl.PluralRules. i18next then selects `_one` for a count of 1 and `_other` for the rest,
 * which is right for English and German. A language with other rules needs a polyfill.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With inline resources and `initAsync` off, the instance is ready when `init` returns.
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: { ...CATALOGS[language] } } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
