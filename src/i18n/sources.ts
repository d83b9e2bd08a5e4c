import { defineTranslations } from './defineTranslations';

export const sources = defineTranslations({
  vi: {
    title: 'Nguồn và giấy phép',
    modelLabelledTitle: 'Do AI biên soạn, có thể sai sót',
    modelLabelledMessage:
      'Nghĩa tiếng Việt, âm Hán Việt, câu ví dụ và cấp độ JLPT do AI biên soạn dựa trên các nguồn dưới đây, và được chia sẻ theo giấy phép CC BY-SA 4.0. JLPT không công bố danh sách từ, nên cấp độ chỉ là ước tính.',
    uses: {
      jmdict: 'Từ tiếng Nhật, cách đọc và nghĩa tiếng Anh',
      kanjidic: 'Âm đọc và số nét của chữ Hán',
      kanjivg: 'Thứ tự nét viết',
      wordfreq: 'Mức độ thông dụng của từ',
      geonames: 'Tên và tọa độ thành phố',
      naturalEarth: 'Đường bờ biển trên bản đồ',
      pretendard: 'Phông chữ',
      lucide: 'Biểu tượng',
    },
  },
  ja: {
    title: '出典とライセンス',
    modelLabelledTitle: 'AIが作成しており、誤りを含む場合があります',
    modelLabelledMessage:
      'ベトナム語の語義、漢越音、例文、JLPTレベルは、以下の資料をもとにAIが作成し、CC BY-SA 4.0で提供しています。JLPTの公式語彙リストはないため、レベルは目安です。',
    uses: {
      jmdict: '見出し語、読み、英語の語義',
      kanjidic: '漢字の読みと画数',
      kanjivg: '筆順',
      wordfreq: '単語の使用頻度',
      geonames: '都市名と座標',
      naturalEarth: '地図の海岸線',
      pretendard: 'フォント',
      lucide: 'アイコン',
    },
  },
});
