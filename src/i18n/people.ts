import { defineTranslations } from './defineTranslations';

export const people = defineTranslations({
  vi: {
    title: 'Người ở gần bạn',
    locationOffer: 'Bật vị trí để biết ai đang ở gần bạn nhất.',
    allCities: 'Mọi nơi',
    chooseCity: 'Theo thành phố',
    distance: '{{km}} km',
    underOneKm: 'Dưới 1 km',
    empty: 'Chưa có ai ở đây',
    emptyHint: 'Chỉ những thành viên đồng ý hiển thị mới xuất hiện trong danh sách này.',
    emptyCity: 'Chưa có ai ở {{city}}',
    visibility: {
      title: 'Cho người khác thấy tôi',
      on: 'Bạn đang hiện trong danh sách.',
      off: 'Bạn đang ẩn, vị trí không được lưu.',
      optedOut: 'Đã tắt hiển thị và xóa vị trí của bạn.',
    },
    consent: {
      title: 'Trước khi bật hiển thị',
      audience:
        'Chỉ thành viên đã đăng nhập mới thấy tên, ảnh, thành phố của bạn và khoảng cách tính theo km.',
      rounding:
        'Vị trí được làm tròn đến khoảng 1 km rồi mới lưu, và chỉ cập nhật khi bạn mở trang này. Người khác có thể đoán ra khu vực bạn ở, nhưng không thấy địa chỉ.',
      blocking:
        'Những người bị bạn chặn sẽ không thấy bạn. Tài khoản bị hạn chế hoặc đã xóa không xuất hiện.',
      erasure: 'Bạn có thể tắt bất cứ lúc nào. Vị trí đã lưu sẽ bị xóa ngay.',
      confirm: 'Đồng ý và hiển thị',
    },
  },
  ja: {
    title: '近くの人',
    locationOffer: '位置情報を使うと近い順になります。',
    allCities: 'すべての地域',
    chooseCity: '都市で探す',
    distance: '{{km}} km',
    underOneKm: '1 km未満',
    empty: 'まだ誰もいません',
    emptyHint: '同意したメンバーだけが表示されます。',
    emptyCity: '{{city}}にはまだ誰もいません',
    visibility: {
      title: '自分を表示する',
      on: '他のメンバーの一覧に表示されています。',
      off: '非表示です。位置は保存されません。',
      optedOut: '非表示にして、位置を削除しました。',
    },
    consent: {
      title: '表示する前にご確認ください',
      audience: 'ログイン中のメンバーにだけ、名前、写真、都市、km単位の距離が表示されます。',
      rounding:
        '位置は約1 km単位に丸めて保存され、この画面を開いたときだけ更新されます。おおよその地域を推測される可能性はありますが、住所は伝わりません。',
      blocking:
        'ブロックした相手には表示されません。制限中や削除済みのアカウントも表示されません。',
      erasure: 'いつでもオフにできます。保存された位置はすぐに削除されます。',
      confirm: '同意して表示する',
    },
  },
});
