import { defineTranslations } from './defineTranslations';

export const members = defineTranslations({
  vi: {
    message: 'Nhắn tin',
    joined: 'Tham gia từ',
    banned: 'Đang bị hạn chế',
    blocked: 'Bạn đã chặn thành viên này.',
    noBlocked: 'Bạn chưa chặn ai',
    noBlockedHint: 'Bạn có thể chặn một người từ hồ sơ, bài viết hoặc tin nhắn của họ.',
  },
  ja: {
    message: 'メッセージを送る',
    joined: '登録日',
    banned: '制限中',
    blocked: 'このメンバーをブロックしています。',
    noBlocked: 'ブロック中のメンバーはいません',
    noBlockedHint: 'プロフィールや投稿、メッセージからブロックできます。',
  },
});
