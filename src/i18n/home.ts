import { defineTranslations } from './defineTranslations';

export const home = defineTranslations({
  vi: {
    search: 'Tra từ Nhật – Việt',
    tiles: {
      Jobs: 'Việc làm',
      Orders: 'Đơn hàng',
      Market: 'Chợ',
      Weather: 'Thời tiết',
      Rates: 'Tỷ giá',
    },
  },
  ja: {
    search: '日越・越日辞書を引く',
    tiles: { Jobs: '求人', Orders: '実習募集', Market: 'フリマ', Weather: '天気', Rates: '為替' },
  },
});
