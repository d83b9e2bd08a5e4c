import { defineTranslations } from './defineTranslations';

export const freshness = defineTranslations({ vi: {}, ja: {} });
