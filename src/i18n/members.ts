import { defineTranslations } from './defineTranslations';

export const members = defineTranslations({
  vi: {
    message: 'Nhắn tin',
    location: 'Đang sống tại',
    joined: 'Tham gia từ',
    banned: 'Đang bị hạn chế',
    blocked: 'Bạn đã chặn thành viên này.',
    hiddenMessage: 'Thành viên khác không thấy ảnh đại diện và phần giới thiệu.',
    restore: 'Hiển thị lại hồ sơ',
    noBlocked: 'Bạn chưa chặn ai',
    noBlockedHint: 'Bạn có thể chặn một người từ hồ sơ, bài viết hoặc tin nhắn của họ.',
  },
  ja: {
    message: 'メッセージを送る',
    location: '居住地',
    joined: '登録日',
    banned: '制限中',
    blocked: 'このメンバーをブロックしています。',
    hiddenMessage: '写真と自己紹介は、他のメンバーには表示されません。',
    restore: 'プロフィールの非表示を解除',
    noBlocked: 'ブロック中のメンバーはいません',
    noBlockedHint: 'プロフィールや投稿、メッセージからブロックできます。',
  },
});
