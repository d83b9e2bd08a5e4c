import { defineTranslations } from './defineTranslations';

export const cities = defineTranslations({
  vi: {
    title: 'Chọn thành phố',
    search: 'Tên thành phố hoặc tỉnh',
    noMatch: 'Hãy thử tên tỉnh hoặc một thành phố lớn gần đó.',
  },
  ja: {
    title: '都市を選択',
    search: '都市名・都道府県名',
    noMatch: '都道府県名や、近くの大きな都市でお試しください。',
  },
});
