import { defineTranslations } from './defineTranslations';

export const images = defineTranslations({
  vi: {
    add: 'Thêm ảnh',
    library: 'Chọn từ thư viện',
    camera: 'Chụp ảnh',
    remove: 'Bỏ ảnh',
    retry: 'Tải ảnh lên lại',
    uploading: 'Đang tải ảnh lên',
    open: 'Xem ảnh {{position}} trên {{total}}',
    denied: 'Hasu chưa được phép dùng máy ảnh hoặc thư viện ảnh.',
    unavailable: 'Không mở được máy ảnh hoặc thư viện ảnh.',
    errorCodes: {
      image_not_uploaded: 'Có ảnh chưa tải lên xong. Hãy chờ, thử lại hoặc bỏ ảnh đó.',
      image_too_large: 'Ảnh quá lớn. Hãy chọn ảnh dưới 5 MB.',
      unsupported_image: 'Chỉ dùng được ảnh JPEG hoặc PNG.',
      storage_unavailable: 'Máy chủ chưa lưu được ảnh. Vui lòng thử lại sau.',
    },
  },
  ja: {
    add: '写真を追加',
    library: 'ライブラリから選ぶ',
    camera: '写真を撮る',
    remove: '写真を削除',
    retry: '写真を再アップロード',
    uploading: '写真をアップロード中',
    open: '写真を表示（{{position}}/{{total}}）',
    denied: 'カメラまたは写真へのアクセスが許可されていません。',
    unavailable: 'カメラまたは写真を開けませんでした。',
    errorCodes: {
      image_not_uploaded:
        'アップロードが終わっていない写真があります。完了を待つか、再試行または削除してください。',
      image_too_large: '写真が大きすぎます。5MB以下のものを選んでください。',
      unsupported_image: 'JPEGまたはPNGの写真のみ使用できます。',
      storage_unavailable: '写真を保存できませんでした。しばらくしてからお試しください。',
    },
  },
});
