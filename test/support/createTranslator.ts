import { createInstance } from 'i18next';
import { resources } from '../../src/i18n/resources';

export type Language = keyof typeof resources;
export type Translate = (key: string, values?: Record<string, unknown>) => string;

/** Translates with the app's own resources, and throws on a missing key. */
export function createTranslator(language: Language): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: resources[language] } },
    interpolation: { escapeValue: false },
    initAsync: false,
    parseMissingKeyHandler(key) {
      throw new Error(`The ${language} resources have no key "${key}"`);
    },
  });
  return i18n.t as Translate;
}
