import { defineTranslations } from './defineTranslations';

export const library = defineTranslations({ vi: {}, ja: {} });
