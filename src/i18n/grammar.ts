import { defineTranslations } from './defineTranslations';

export const grammar = defineTranslations({ vi: {}, ja: {} });
