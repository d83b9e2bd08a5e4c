import { defineTranslations } from './defineTranslations';

export const news = defineTranslations({ vi: {}, ja: {} });
