import { defineTranslations } from './defineTranslations';

export const rates = defineTranslations({ vi: {}, ja: {} });
