import { defineTranslations } from './defineTranslations';

export const words = defineTranslations({ vi: {}, ja: {} });
