import { defineTranslations } from './defineTranslations';

export const account = defineTranslations({
  vi: {
    title: 'Tài khoản',
    signIn: {
      title: 'Đăng nhập hoặc đăng ký',
      introduction: 'Nhập email để nhận mã gồm 6 chữ số. Không cần mật khẩu.',
      email: 'Email',
      invalidEmail: 'Hãy nhập đúng địa chỉ email, ví dụ ten@example.com.',
      sendCode: 'Gửi mã',
      consent: 'Khi tiếp tục, bạn đồng ý với:',
      codeSent: 'Mã đã được gửi tới {{email}} và có hiệu lực trong 10 phút.',
      code: 'Mã xác nhận',
      codeHint: 'Không thấy thư? Hãy xem cả mục thư rác.',
      verify: 'Xác nhận',
      changeEmail: 'Đổi email',
      resend: 'Gửi lại mã',
      resendIn: 'Gửi lại sau {{seconds}} giây',
      codeResent: 'Đã gửi mã mới.',
      welcome: 'Chào mừng bạn đến với Hasu! Mọi người nên gọi bạn là gì?',
      finish: 'Hoàn tất',
    },
    legal: { terms: 'Điều khoản', rules: 'Quy tắc cộng đồng', privacy: 'Quyền riêng tư' },
    profile: {
      edit: 'Sửa hồ sơ',
      avatar: 'Ảnh đại diện',
      displayName: 'Tên hiển thị',
      displayNameHint: 'Tên này hiện cạnh bài viết của bạn. Email luôn được giữ kín.',
      bio: 'Giới thiệu',
      country: 'Đang sống tại',
      city: 'Thành phố',
      discoverable: 'Hiện trong “Người ở gần bạn”',
      discoverableHint:
        'Thành viên khác thấy tên, thành phố và khoảng cách làm tròn theo km, không thấy vị trí của bạn. Khi bạn tắt, vị trí đã lưu sẽ bị xóa.',
      saved: 'Đã lưu hồ sơ.',
    },
    signOut: {
      action: 'Đăng xuất',
      title: 'Đăng xuất khỏi Hasu?',
      message:
        'Bản nháp và dữ liệu ngoại tuyến của tài khoản sẽ bị xóa khỏi máy này. Từ đã lưu vẫn còn trong tài khoản.',
      done: 'Đã đăng xuất.',
    },
    deletion: {
      action: 'Xóa tài khoản',
      hint: 'Xóa vĩnh viễn hồ sơ và dữ liệu đã lưu',
      title: 'Xóa tài khoản của bạn?',
      message:
        'Hồ sơ, email, vị trí, từ và mục đã lưu sẽ bị xóa vĩnh viễn, và bạn không xem được tin nhắn nữa. Bài đã đăng vẫn còn dưới tên “Người dùng đã xóa”. Việc này không thể hoàn tác.',
      confirm: 'Xóa vĩnh viễn',
      done: 'Tài khoản đã được xóa.',
    },
    errorCodes: {
      invalid_code: 'Mã không đúng hoặc đã hết hạn.',
      mail_unavailable: 'Chưa gửi được email. Vui lòng thử lại sau ít phút.',
    },
  },
  ja: {
    title: 'アカウント',
    signIn: {
      title: 'ログイン・新規登録',
      introduction: 'メールアドレスに6桁のコードをお送りします。パスワードは不要です。',
      email: 'メールアドレス',
      invalidEmail: 'メールアドレスを正しく入力してください（例：name@example.com）。',
      sendCode: 'コードを送信',
      consent: '続行すると、以下に同意したものとみなされます。',
      codeSent: '{{email}} にコードを送信しました。有効期限は10分です。',
      code: '確認コード',
      codeHint: '届かない場合は迷惑メールもご確認ください。',
      verify: '確認する',
      changeEmail: 'アドレスを変更',
      resend: 'コードを再送信',
      resendIn: '{{seconds}}秒後に再送信',
      codeResent: '新しいコードを送信しました。',
      welcome: 'Hasuへようこそ！表示する名前を決めましょう。',
      finish: '完了',
    },
    legal: { terms: '利用規約', rules: 'コミュニティルール', privacy: 'プライバシー' },
    profile: {
      edit: 'プロフィール編集',
      avatar: 'プロフィール写真',
      displayName: '表示名',
      displayNameHint: '投稿に表示される名前です。メールアドレスは公開されません。',
      bio: '自己紹介',
      country: '住んでいる国',
      city: '都市',
      discoverable: '「近くの人」に表示する',
      discoverableHint:
        '他のメンバーには名前、都市、km単位の距離だけが表示され、位置は表示されません。オフにすると、保存された位置は削除されます。',
      saved: 'プロフィールを保存しました。',
    },
    signOut: {
      action: 'ログアウト',
      title: 'ログアウトしますか？',
      message:
        'この端末から下書きとオフライン用データが削除されます。保存した単語はアカウントに残ります。',
      done: 'ログアウトしました。',
    },
    deletion: {
      action: 'アカウントを削除',
      hint: 'プロフィールと保存データを完全に削除します',
      title: 'アカウントを削除しますか？',
      message:
        'プロフィール、メールアドレス、位置、保存した単語と項目が完全に削除され、メッセージも見られなくなります。投稿は「退会したユーザー」として残ります。この操作は取り消せません。',
      confirm: '完全に削除する',
      done: 'アカウントを削除しました。',
    },
    errorCodes: {
      invalid_code: 'コードが違うか、有効期限が切れています。',
      mail_unavailable: 'メールを送信できませんでした。しばらくしてからお試しください。',
    },
  },
});
