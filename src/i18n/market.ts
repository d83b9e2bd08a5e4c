import { defineTranslations } from './defineTranslations';

export const market = defineTranslations({ vi: {}, ja: {} });
