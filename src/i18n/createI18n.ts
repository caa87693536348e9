// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { Language } from '@lamplight/domain';
import { createInstance, type i18n } from 'i18next';
import { resources } from '../locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

export function createI18n(language: Language): i18n {
  return createInstance(
    {
      lng: language,
      fallbackLng: 'en',
      resources,
      initAsync: false,
      // React renders strings as text, so HTML escaping would only corrupt names.
      interpolation: { escapeValue: false },
    },
    error => {
      if (error) {
        throw error;
      }
    },
  );
}
