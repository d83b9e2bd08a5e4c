import { defineTranslations } from './defineTranslations';

export const chat = defineTranslations({ vi: {}, ja: {} });
