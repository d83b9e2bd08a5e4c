import { defineTranslations } from './defineTranslations';

export const moderation = defineTranslations({ vi: {}, ja: {} });
