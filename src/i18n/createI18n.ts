import { createInstance, type i18n } from 'i18next';
import type { Language } from '../lib/language';
import { resources, type Translations } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // The resources are bundled, so initialisation completes synchronously.
  void instance.init({
    resources: { vi: { translation: resources.vi }, ja: { translation: resources.ja } },
    lng: language,
    fallbackLng: 'vi',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
