import type { Language } from '@morocota/core';
import { createInstance, type i18n } from 'i18next';
import { getTranslations } from './translations';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation: getTranslations(language) } },
    initAsync: false,
    // Text is rendered by React Native, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
