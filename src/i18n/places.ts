import { defineTranslations } from './defineTranslations';

export const places = defineTranslations({ vi: {}, ja: {} });
