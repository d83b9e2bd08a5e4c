import type { Language } from '../lib/language';
import { features } from './features';

type Features = typeof features;

export type Translations = { [Name in keyof Features]: Features[Name]['vi'] } & {
  errorCodes: Features['common']['vi']['errorCodes'];
};

/** Keys are `<feature>.<key>`. Every feature's error messages also join `errorCodes`. */
function collectTranslations(language: Language): Translations {
  const errorCodes = {};
  const translations: Record<string, object> = { errorCodes };
  for (const [name, feature] of Object.entries(features)) {
    const texts: object = feature[language];
    translations[name] = texts;
    if ('errorCodes' in texts) Object.assign(errorCodes, texts.errorCodes);
  }
  return translations as Translations;
}

export const resources = { vi: collectTranslations('vi'), ja: collectTranslations('ja') };
