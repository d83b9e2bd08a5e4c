import { defineTranslations } from './defineTranslations';

export const videos = defineTranslations({
  vi: {
    title: 'Video bài học',
    empty: 'Chưa có video nào',
    emptyHint: 'Trong lúc chờ bài học mới, bạn có thể học từ vựng theo cấp độ ở trên.',
    playbackFailed: 'Không phát được video',
    openOutside: 'Mở trong YouTube',
    edit: 'Sửa video',
    publish: 'Đăng video',
    fields: {
      url: 'Liên kết YouTube',
      title: 'Tiêu đề',
      level: 'Cấp độ',
      description: 'Mô tả',
      cover: 'Ảnh thu nhỏ',
    },
    errorCodes: {
      not_a_video_link:
        'Hãy dán liên kết tới một video YouTube, không phải kênh hay danh sách phát.',
    },
  },
  ja: {
    title: 'レッスン動画',
    empty: '動画はまだありません',
    emptyHint: '新しいレッスンが届くまで、レベル別の単語を学んでみましょう。',
    playbackFailed: '動画を再生できません',
    openOutside: 'YouTubeで開く',
    edit: '動画を編集',
    publish: '公開する',
    fields: {
      url: 'YouTubeのリンク',
      title: 'タイトル',
      level: 'レベル',
      description: '説明',
      cover: 'サムネイル',
    },
    errorCodes: {
      not_a_video_link: 'チャンネルや再生リストではなく、YouTube動画のリンクを貼り付けてください。',
    },
  },
});
