import { defineTranslations } from './defineTranslations';

export const forum = defineTranslations({ vi: {}, ja: {} });
