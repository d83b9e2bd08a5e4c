import type { PlaceInput } from '../../src/features/places/schemas.js';
import type { AccountName } from './accounts.js';

interface SamplePlace extends PlaceInput {
  reviews?: [author: AccountName, stars: number, text: string][];
}

/** The businesses are invented. The stations are real, and have no reviews. */
export const SAMPLE_PLACES: SamplePlace[] = [
  { name: 'Du học Ánh Dương', category: 'study_abroad', country: 'VN', address: '18 Duy Tân, Cầu Giấy, Hà Nội', phone: '024 0000 1818', website: 'https://anhduong.example', licenceNumber: '0218/GCN-MẪU', lat: 21.0307, lng: 105.7843,
    reviews: [
      ['student', 5, 'Báo phí rõ ràng từng khoản ngay buổi tư vấn đầu tiên, có hợp đồng và phiếu thu đầy đủ. Mình nhận COE sau 3 tháng.'],
      ['member', 4, 'Hồ sơ làm kỹ, có người đón ở sân bay. Ký túc xá hơi xa trường, các bạn nên hỏi trước.'],
      ['engineer', 5, 'Em gái mình đi qua đây. Sang Nhật rồi trung tâm vẫn hỗ trợ mở tài khoản và đăng ký 在留カード.'],
      ['secondMember', 3, 'Tư vấn nhiệt tình nhưng mùa cao điểm trả lời tin nhắn khá chậm.'],
      ['teacher', 5, 'こちらから来た学生は、来日前の準備がしっかりできています。'],
    ] },
  { name: 'Nhân lực Hoa Sen', category: 'labour_export', country: 'VN', address: '62 Nguyễn Huy Tưởng, Thanh Xuân, Hà Nội', phone: '024 0000 6262', website: 'https://nhanluchoasen.example', licenceNumber: '0162/GP-MẪU', lat: 20.9992, lng: 105.8064,
    reviews: [
      ['secondMember', 4, 'Mình đi đơn cơ khí ở Aichi. Lương và công việc đúng như hợp đồng, không thu tiền đặt cọc.'],
      ['engineer', 2, 'Anh họ mình phải chờ xuất cảnh lâu hơn lời hẹn 4 tháng. Nên hỏi kỹ lịch bay trước khi nghỉ việc.'],
      ['student', 4, 'Lớp định hướng dạy kỹ, ký túc xá sạch sẽ.'],
    ] },
  { name: 'Hợp tác quốc tế Sông Hàn', category: 'labour_export', country: 'VN', address: '205 Nguyễn Hữu Thọ, Hải Châu, Đà Nẵng', phone: '0236 000 0205', licenceNumber: '0205/GP-MẪU', lat: 16.0471, lng: 108.2095,
    reviews: [['student', 5, 'Chi phí được niêm yết ngay ở sảnh, không qua môi giới.']] },
  { name: 'Cung ứng lao động Phương Nam Xanh', category: 'labour_export', country: 'VN', address: '41 Cộng Hòa, Tân Bình, TP. Hồ Chí Minh', phone: '028 0000 4141', licenceNumber: '0341/GP-MẪU', lat: 10.8012, lng: 106.6553,
    reviews: [['secondMember', 4, 'Nhiều đơn thực phẩm cho nữ, phỏng vấn trực tiếp với xí nghiệp.'], ['moderator', 4, '']] },
  { name: 'Tiếng Nhật Mai Vàng', category: 'language_centre', country: 'VN', address: '97 Lê Lợi, Hải Châu, Đà Nẵng', phone: '0236 000 0097', website: 'https://maivang.example', lat: 16.0745, lng: 108.2199 },
  { name: 'Nhật ngữ Cánh Hạc', category: 'language_centre', country: 'VN', address: '230 Võ Văn Tần, Quận 3, TP. Hồ Chí Minh', phone: '028 0000 0230', lat: 10.7735, lng: 106.6868,
    reviews: [['member', 5, 'Lớp 12 người, tuần nào cũng có giờ hội thoại với giáo viên Nhật. Mình đỗ N4 sau 6 tháng.'], ['engineer', 4, 'Lớp tối phù hợp với người đi làm.']] },
  { name: 'Ga Hà Nội', category: 'station', country: 'VN', address: '120 Lê Duẩn, Hoàn Kiếm, Hà Nội', lat: 21.0245, lng: 105.8412 },
  { name: 'Siêu thị Nhật Mầm Tre', category: 'supermarket', country: 'VN', address: '35 Linh Lang, Ba Đình, Hà Nội', phone: '024 0000 3535', lat: 21.0345, lng: 105.8102,
    reviews: [['teacher', 4, '納豆やみそなど、日本の食材がひと通りそろいます。']] },
  { name: 'Cao đẳng Ngoại ngữ Hương Giang', category: 'school', country: 'VN', address: '12 Lê Lợi, Huế', website: 'https://huonggiang.example', lat: 16.4601, lng: 107.5832 },
  { name: 'Câu lạc bộ Nhịp cầu Việt – Nhật', category: 'organisation', country: 'VN', address: '8 Lạch Tray, Ngô Quyền, Hải Phòng', lat: 20.8482, lng: 106.6895 },
  { name: '新宿', reading: 'しんじゅく', category: 'station', country: 'JP', address: '東京都新宿区新宿3丁目', lat: 35.69, lng: 139.7 },
  { name: '高田馬場', reading: 'たかだのばば', category: 'station', country: 'JP', address: '東京都新宿区高田馬場1丁目', lat: 35.713, lng: 139.704 },
  { name: '名古屋', reading: 'なごや', category: 'station', country: 'JP', address: '愛知県名古屋市中村区名駅1丁目', lat: 35.171, lng: 136.882 },
  { name: 'Chợ Quê Shin-Okubo', category: 'supermarket', country: 'JP', address: '東京都新宿区百人町2丁目', phone: '03-0000-2020', lat: 35.7022, lng: 139.6995,
    reviews: [['member', 5, 'Có đủ rau muống, sả, mắm tôm. Thứ Bảy có bánh mì nóng.'], ['engineer', 4, 'Giá hơi cao nhưng đồ tươi.'], ['teacher', 5, 'フォーの材料がすべてそろいます。店員さんも親切です。']] },
  { name: 'スーパーこだま 大須店', reading: 'すーぱーこだま おおすてん', category: 'supermarket', country: 'JP', address: '愛知県名古屋市中区大須3丁目', phone: '052-000-0303', lat: 35.1592, lng: 136.9051,
    reviews: [['secondMember', 4, 'Sau 8 giờ tối cơm hộp dán nhãn 半額, rất tiết kiệm.']] },
  { name: 'はすの葉日本語学院', reading: 'はすのはにほんごがくいん', category: 'school', country: 'JP', address: '東京都豊島区高田3丁目', phone: '03-0000-3131', website: 'https://hasunoha.example', lat: 35.7162, lng: 139.7088,
    reviews: [['member', 4, 'Thầy cô quản lý chuyên cần chặt, có nhân viên người Việt hỗ trợ gia hạn visa.']] },
  { name: 'Lớp tiếng Nhật Cầu Vồng', category: 'language_centre', country: 'JP', address: '神奈川県川崎市川崎区駅前本町', lat: 35.5312, lng: 139.6992,
    reviews: [['engineer', 5, 'Lớp miễn phí sáng Chủ nhật, tình nguyện viên kèm một-một.']] },
  { name: 'Hội đồng hương Sen Kansai', category: 'organisation', country: 'JP', address: '大阪府大阪市生野区桃谷2丁目', phone: '06-0000-2222', lat: 34.6585, lng: 135.5321 },
];
