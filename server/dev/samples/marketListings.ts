import type { AccountName } from './accounts.js';
import * as drawings from './marketDrawings.js';

interface SampleListing {
  seller: AccountName;
  /** An item of the seller's shop; otherwise a classified. */
  isItem?: true;
  isSold?: true;
  title: string;
  description: string;
  cityId: string;
  priceJpy?: number;
  priceVnd?: number;
  ageHours: number;
  drawing?: drawings.Drawing;
}

export const SAMPLE_SHOPS = [
  {
    owner: 'secondMember',
    name: 'Tạp hóa Quê Mình',
    description:
      'Gia vị và đồ khô Việt Nam ở Nagoya. Nhận hàng tại ga Kanayama hoặc gửi toàn Nhật Bản, nhận hàng rồi mới trả tiền (代引き).',
    cityId: 'jp-nagoya',
    cover: drawings.GROCERY_FRONT,
  },
  {
    owner: 'student',
    name: 'Tiệm Nhật nhà Mai',
    description: 'Trà và mỹ phẩm nội địa Nhật, có hóa đơn. Giao trong ngày ở Đà Nẵng.',
    cityId: 'vn-da-nang',
    cover: drawings.COSMETICS_FRONT,
  },
  {
    owner: 'engineer',
    name: 'Đồ cũ Bến Cảng',
    description: 'Đồ gia dụng đã vệ sinh và chạy thử, dành cho các bạn mới sang.',
    cityId: 'jp-yokohama',
    cover: drawings.SECOND_HAND_FRONT,
  },
] as const;

export const SAMPLE_LISTINGS: SampleListing[] = [
  {
    seller: 'secondMember',
    title: 'Xe đạp mamachari 26 inch, có giỏ và khóa',
    description:
      'Mình chuyển chỗ làm nên để lại xe đã đi 1 năm. Phanh ăn, đèn tự sáng, vừa thay lốp sau.\n\nCó giấy 譲渡証明書 để bạn đăng ký lại 防犯登録. Xem xe ở gần ga Kanayama vào cuối tuần.',
    cityId: 'jp-nagoya',
    priceJpy: 6500,
    ageHours: 1,
    drawing: drawings.BICYCLE,
  },
  {
    seller: 'member',
    title: 'Tặng bộ sách luyện thi N3, 4 cuốn',
    description:
      'Mình đã đỗ nên tặng lại bạn nào cần. Có ghi chú bút chì vài trang. Nhận ở ga Takadanobaba.',
    cityId: 'jp-tokyo',
    priceJpy: 0,
    ageHours: 3,
    drawing: drawings.TEXTBOOKS,
  },
  {
    seller: 'engineer',
    title: 'Nồi cơm điện cao tần 5,5 gō, còn hộp',
    description: 'Dùng 8 tháng, lòng nồi không trầy. Điện 100V, mang về Việt Nam cần biến áp.',
    cityId: 'jp-yokohama',
    priceJpy: 9000,
    priceVnd: 1_500_000,
    ageHours: 7,
    drawing: drawings.RICE_COOKER,
  },
  {
    seller: 'student',
    title: 'Xe tay ga 50cc, bán gấp để đi du học',
    description: 'Xe chính chủ, đã đi 9.000 km, bảo dưỡng đều. Xem xe và sang tên ở Hải Châu.',
    cityId: 'vn-da-nang',
    priceVnd: 14_500_000,
    ageHours: 20,
    drawing: drawings.SCOOTER,
  },
  {
    seller: 'teacher',
    title: 'こたつ（布団付き）お譲りします',
    description:
      '75cm角の一人暮らし用です。布団は洗濯済み。川崎駅の近くまで取りに来られる方にお願いします。',
    cityId: 'jp-kawasaki',
    priceJpy: 3000,
    ageHours: 30,
    drawing: drawings.KOTATSU,
  },
  {
    seller: 'moderator',
    title: 'Vali 28 inch, mới dùng một chuyến',
    description: 'Khóa số, bốn bánh xoay êm, nặng 4,2 kg. Hợp với bạn sắp về Tết.',
    cityId: 'jp-osaka',
    priceJpy: 4500,
    ageHours: 52,
    drawing: drawings.SUITCASE,
  },
  {
    seller: 'member',
    isSold: true,
    title: 'Lò vi sóng 700W, dùng tốt',
    description: 'Dùng được cả điện 50Hz và 60Hz.',
    cityId: 'jp-tokyo',
    priceJpy: 2500,
    ageHours: 140,
  },
  {
    seller: 'secondMember',
    isItem: true,
    title: 'Cà phê rang xay 500 g, tặng kèm phin',
    description: 'Robusta Buôn Ma Thuột rang vừa, hạn dùng còn 10 tháng.',
    cityId: 'jp-nagoya',
    priceJpy: 1480,
    ageHours: 5,
    drawing: drawings.COFFEE_FILTER,
  },
  {
    seller: 'student',
    isItem: true,
    title: 'Bột matcha Uji, hộp 100 g',
    description: 'Pha trà hay làm bánh đều hợp. Mở nắp rồi nên để ngăn mát.',
    cityId: 'vn-da-nang',
    priceVnd: 320_000,
    ageHours: 9,
    drawing: drawings.MATCHA,
  },
  {
    seller: 'engineer',
    isItem: true,
    title: 'Tủ lạnh 2 cánh 140 lít',
    description: 'Đã vệ sinh, chạy êm. Giao miễn phí trong Yokohama, đổi trả trong 30 ngày.',
    cityId: 'jp-yokohama',
    priceJpy: 11_000,
    ageHours: 26,
    drawing: drawings.REFRIGERATOR,
  },
  {
    seller: 'secondMember',
    isItem: true,
    title: 'Nước mắm cá cơm 40 độ đạm, 520 ml',
    description: 'Chai thủy tinh, bọc chống sốc khi gửi.',
    cityId: 'jp-nagoya',
    priceJpy: 780,
    priceVnd: 130_000,
    ageHours: 48,
    drawing: drawings.FISH_SAUCE,
  },
  {
    seller: 'student',
    isItem: true,
    title: 'Bộ kem chống nắng SPF50+ cho mặt và toàn thân',
    description: 'Gồm một tuýp 90 g và một chai 60 ml, không mùi.',
    cityId: 'vn-da-nang',
    priceVnd: 459_000,
    ageHours: 70,
    drawing: drawings.SUNSCREEN,
  },
  {
    seller: 'secondMember',
    isItem: true,
    isSold: true,
    title: 'Nồi cơm điện trưng bày, mới 99%',
    description: 'Hàng trưng bày tại tiệm, chưa nấu lần nào.',
    cityId: 'jp-nagoya',
    priceJpy: 7000,
    ageHours: 200,
    drawing: drawings.RICE_COOKER,
  },
];
