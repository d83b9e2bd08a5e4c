import { defineTranslations } from './defineTranslations';

export const csvImport = defineTranslations({ vi: {}, ja: {} });
