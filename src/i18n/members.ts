import { defineTranslations } from './defineTranslations';

export const members = defineTranslations({ vi: {}, ja: {} });
