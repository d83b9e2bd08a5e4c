import { defineTranslations } from './defineTranslations';

export const jobs = defineTranslations({ vi: {}, ja: {} });
