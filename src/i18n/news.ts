import { defineTranslations } from './defineTranslations';

export const news = defineTranslations({
  vi: {
    title: 'Tin tức',
    latest: 'Tin mới',
    categories: {
      community: 'Cộng đồng',
      life: 'Đời sống',
      culture: 'Văn hóa',
      food: 'Ẩm thực',
    },
    empty: 'Chưa có tin nào',
    emptyHint: 'Tin về cộng đồng, đời sống, văn hóa và ẩm thực ở Nhật sẽ hiện ở đây.',
    edit: 'Sửa tin tức',
    publish: 'Đăng tin',
    preview: 'Xem trước',
    fields: {
      title: 'Tiêu đề',
      category: 'Chuyên mục',
      cover: 'Ảnh bìa',
      body: 'Nội dung',
      bodyHint: 'Mỗi dòng là một đoạn. Bắt đầu dòng bằng dấu # và một khoảng trắng để tạo đề mục.',
    },
  },
  ja: {
    title: 'ニュース',
    latest: '新着ニュース',
    categories: {
      community: 'コミュニティ',
      life: '暮らし',
      culture: '文化',
      food: 'グルメ',
    },
    empty: 'ニュースはまだありません',
    emptyHint: '日本のコミュニティや暮らし、文化、食のニュースをお届けします。',
    edit: 'ニュースを編集',
    publish: '公開する',
    preview: 'プレビュー',
    fields: {
      title: 'タイトル',
      category: 'カテゴリー',
      cover: 'カバー画像',
      body: '本文',
      bodyHint: '1行が1段落になります。行頭に「#」とスペースを入れると見出しになります。',
    },
  },
});
