import { defineTranslations } from './defineTranslations';

export const notifications = defineTranslations({ vi: {}, ja: {} });
