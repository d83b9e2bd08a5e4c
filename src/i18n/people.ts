import { defineTranslations } from './defineTranslations';

export const people = defineTranslations({ vi: {}, ja: {} });
