import { defineTranslations } from './defineTranslations';

export const freshness = defineTranslations({
  vi: {
    staleCount: '{{count}} mục cần cập nhật',
    current: 'Mọi dữ liệu đều còn mới',
    stale: 'Cần cập nhật',
    noData: 'Chưa có dữ liệu',
    content: 'Nội dung',
    news: 'Tin mới nhất',
    video: 'Video mới nhất',
    forecasts: 'Dự báo ở nơi thành viên theo dõi',
    forecastDetail: '{{dayCount}}/5 ngày · {{followerCount}} người theo dõi',
    criteria:
      'Cần cập nhật khi tỷ giá quá 6 giờ, dự báo thiếu ngày hoặc quá 2 ngày, tin mới nhất quá 7 ngày, video mới nhất quá 14 ngày.',
  },
  ja: {
    staleCount: '更新が必要な項目が{{count}}件あります',
    current: 'すべて最新です',
    stale: '要更新',
    noData: 'データなし',
    content: 'コンテンツ',
    news: '最新のニュース',
    video: '最新の動画',
    forecasts: 'メンバーが登録している都市の予報',
    forecastDetail: '{{dayCount}}/5日分 · {{followerCount}}人が登録',
    criteria:
      '為替は6時間、予報は2日、ニュースは7日、動画は14日を過ぎると「要更新」になります。5日分そろっていない予報も対象です。',
  },
});
