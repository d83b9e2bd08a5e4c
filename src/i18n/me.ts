import { defineTranslations } from './defineTranslations';

export const me = defineTranslations({
  vi: {
    guestTitle: 'Chào mừng đến với Hasu',
    guestMessage: 'Đăng nhập để lưu từ, ôn tập và tham gia cộng đồng.',
    restrictedMessage: 'Bạn vẫn đọc được mọi thứ, nhưng không thể đăng bài, nhắn tin hay lưu.',
    settings: 'Cài đặt',
    about: 'Về Hasu',
    language: 'Ngôn ngữ',
    theme: 'Giao diện',
    themes: { system: 'Theo máy', light: 'Sáng', dark: 'Tối' },
  },
  ja: {
    guestTitle: 'Hasuへようこそ',
    guestMessage: 'ログインすると、単語の保存や復習、コミュニティへの参加ができます。',
    restrictedMessage: '閲覧はできますが、投稿・メッセージ・保存はできません。',
    settings: '設定',
    about: 'Hasuについて',
    language: '言語',
    theme: '外観',
    themes: { system: '端末に合わせる', light: 'ライト', dark: 'ダーク' },
  },
});
