import { defineTranslations } from './defineTranslations';

export const dictionary = defineTranslations({ vi: {}, ja: {} });
