import { defineTranslations } from './defineTranslations';

export const orders = defineTranslations({ vi: {}, ja: {} });
