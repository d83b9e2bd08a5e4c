import { defineTranslations } from './defineTranslations';

export const weather = defineTranslations({ vi: {}, ja: {} });
