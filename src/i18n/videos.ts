import { defineTranslations } from './defineTranslations';

export const videos = defineTranslations({ vi: {}, ja: {} });
