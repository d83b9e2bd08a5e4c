import { defineTranslations } from './defineTranslations';

export const notifications = defineTranslations({
  vi: {
    events: {
      reply: '{{name}} đã trả lời bài “{{title}}”',
      message: '{{name}} đã nhắn tin cho bạn',
      hidden: 'Quản trị viên đã ẩn nội dung của bạn',
      auto_hidden: 'Nội dung của bạn tạm bị ẩn do nhiều người báo cáo',
      restored: 'Nội dung của bạn đã được hiển thị lại',
      banned: 'Tài khoản của bạn đã bị hạn chế',
      unbanned: 'Tài khoản của bạn đã được gỡ hạn chế',
      correction_accepted: 'Góp ý của bạn cho từ {{title}} đã được duyệt',
      correction_rejected: 'Góp ý của bạn cho từ {{title}} không được duyệt',
    },
    profileEvents: {
      hidden: 'Quản trị viên đã ẩn hồ sơ của bạn',
      auto_hidden: 'Hồ sơ của bạn tạm bị ẩn do nhiều người báo cáo',
      restored: 'Hồ sơ của bạn đã được hiển thị lại',
    },
    unread: 'Chưa đọc',
    markAllRead: 'Đánh dấu tất cả là đã đọc',
    empty: 'Chưa có thông báo',
    emptyHint: 'Trả lời, tin nhắn mới và quyết định của quản trị viên sẽ hiện ở đây.',
    inAppOnly:
      'Thông báo chỉ hiện bên trong Hasu. Máy sẽ không đổ chuông khi bạn đã đóng ứng dụng.',
    kinds: {
      reply: {
        title: 'Trả lời',
        description: 'Khi có người trả lời bài viết của bạn',
      },
      message: {
        title: 'Tin nhắn',
        description: 'Khi bạn có tin nhắn mới',
      },
      moderation: {
        title: 'Quyết định của quản trị viên',
        description: 'Khi nội dung hoặc góp ý của bạn được xem xét',
      },
    },
  },
  ja: {
    events: {
      reply: '{{name}}さんから返信：「{{title}}」',
      message: '{{name}}さんからメッセージが届きました',
      hidden: '運営があなたの投稿を非表示にしました',
      auto_hidden: '複数の通報により、投稿が一時的に非表示になりました',
      restored: 'あなたの投稿の非表示が解除されました',
      banned: 'アカウントが制限されました',
      unbanned: 'アカウントの制限が解除されました',
      correction_accepted: '「{{title}}」の修正提案が承認されました',
      correction_rejected: '「{{title}}」の修正提案は見送られました',
    },
    profileEvents: {
      hidden: '運営があなたのプロフィールを非表示にしました',
      auto_hidden: '複数の通報により、プロフィールが一時的に非表示になりました',
      restored: 'プロフィールの非表示が解除されました',
    },
    unread: '未読',
    markAllRead: 'すべて既読にする',
    empty: 'お知らせはありません',
    emptyHint: '返信や新着メッセージ、運営からの連絡がここに表示されます。',
    inAppOnly: 'お知らせはアプリ内でのみ表示されます。プッシュ通知は届きません。',
    kinds: {
      reply: {
        title: '返信',
        description: '自分の投稿に返信があったとき',
      },
      message: {
        title: 'メッセージ',
        description: '新しいメッセージが届いたとき',
      },
      moderation: {
        title: '運営からの連絡',
        description: '投稿や修正提案が確認されたとき',
      },
    },
  },
});
