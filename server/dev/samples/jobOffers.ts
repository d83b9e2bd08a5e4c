import type { JobInput } from '../../src/features/jobs/schemas.js';
import type { AccountIds } from './accounts.js';

interface SampleJob extends Omit<JobInput, 'expiresAt'> {
  author: keyof AccountIds;
  ageHours: number;
  daysLeft: number;
}

// The businesses are invented. No subscriber has a number whose local part starts with 0000.
export const SAMPLE_JOBS: SampleJob[] = [
  { author: 'engineer', ageHours: 3, daysLeft: 28, kind: 'japanese', title: 'Kỹ sư cầu nối (BrSE) cho dự án web', employer: 'Công ty phần mềm Aozora Bridge', prefecture: 'JP-13', workplace: 'Quận Shinagawa, 5 phút đi bộ từ ga Gotanda',
    description: 'Làm rõ yêu cầu với khách hàng Nhật và truyền đạt cho đội phát triển ở Đà Nẵng.\n\n• Viết tài liệu thiết kế (基本設計), theo dõi tiến độ\n• 9:00–18:00, làm ở nhà 2 ngày mỗi tuần\n• Có bảo hiểm xã hội, thưởng 2 lần mỗi năm, hỗ trợ gia hạn visa',
    employmentType: 'full_time', japaneseLevel: 'N2', monthlySalaryJpy: 380_000, contact: 'saiyo@aozora-bridge.example' },
  { author: 'moderator', ageHours: 9, daysLeft: 12, kind: 'japanese', title: 'Phiên dịch, hỗ trợ đời sống thực tập sinh', employer: 'Nghiệp đoàn Naniwa Mirai', prefecture: 'JP-27', workplace: 'Quận Chuo, Osaka; đi thăm xí nghiệp trong vùng Kansai',
    description: 'Phiên dịch tại xí nghiệp, bệnh viện và tòa thị chính; dịch hợp đồng và nội quy. Cần bằng lái ô tô, có xe công ty. Nghỉ thứ Bảy và Chủ nhật.',
    employmentType: 'full_time', japaneseLevel: 'N2', monthlySalaryJpy: 250_000, contact: '06-0000-2418' },
  { author: 'secondMember', ageHours: 27, daysLeft: 2, kind: 'japanese', title: 'Vận hành máy tiện CNC, visa kỹ năng đặc định', employer: 'Cơ khí Mikawa Hinode', prefecture: 'JP-23', workplace: 'Thành phố Anjo, có xe đưa đón từ ký túc xá',
    description: 'Gá phôi, vận hành máy và đo kiểm linh kiện ô tô. Hai ca luân phiên theo tuần, tăng ca khoảng 20 giờ mỗi tháng. Ký túc xá phòng riêng 25.000 yên.',
    employmentType: 'contract', japaneseLevel: 'N4', hourlyWageJpy: 1400, monthlySalaryJpy: 235_000, contact: 'mikawa-hinode.example/tuyen-dung' },
  { author: 'teacher', ageHours: 50, daysLeft: 40, kind: 'japanese', title: 'ホテルのフロントスタッフ（ベトナム語対応）', employer: 'ホテルこもれび博多', prefecture: 'JP-40', workplace: '福岡市博多区、博多駅から徒歩7分',
    description: 'チェックイン・チェックアウト、予約管理、海外のお客様のご案内をお任せします。シフト制で月9日休み。未経験の方には2か月の研修があります。',
    employmentType: 'full_time', japaneseLevel: 'N3', monthlySalaryJpy: 220_000, contact: 'https://komorebi-hakata.example/recruit' },
  { author: 'engineer', ageHours: 98, daysLeft: 18, kind: 'japanese', title: 'Tư vấn khách hàng qua điện thoại bằng tiếng Việt', employer: 'Tsubame Mobile', prefecture: 'JP-14', workplace: 'Quận Nishi, Yokohama',
    description: 'Giải đáp về SIM và hóa đơn cho khách Việt Nam, ghi báo cáo bằng tiếng Nhật. 10:00–19:00, 5 ngày mỗi tuần, được trả tiền tàu.',
    employmentType: 'dispatch', japaneseLevel: 'N3', hourlyWageJpy: 1650, contact: '045-000-0731' },
  { author: 'moderator', ageHours: 900, daysLeft: -6, kind: 'japanese', title: 'Nhân viên chứng từ xuất nhập khẩu', employer: 'Thương mại Minato Sen', prefecture: 'JP-28', workplace: 'Quận Chuo, Kobe',
    description: 'Lập chứng từ, liên hệ nhà cung cấp ở Việt Nam và theo dõi lịch tàu. Làm giờ hành chính.',
    employmentType: 'full_time', japaneseLevel: 'N1', monthlySalaryJpy: 270_000, contact: 'jinji@minato-sen.example' },
  { author: 'member', ageHours: 2, daysLeft: 14, kind: 'baito', title: 'Phục vụ quán phở, ca tối', employer: 'Phở Gió Mùa', prefecture: 'JP-13', workplace: 'Quận Shinjuku, 3 phút từ ga Takadanobaba',
    description: 'Nhận gọi món, bưng bê và dọn bàn từ 17:00 đến 22:00, ít nhất 2 buổi mỗi tuần. Có cơm ca (まかない). Du học sinh cần giấy phép làm thêm, tối đa 28 giờ mỗi tuần.',
    employmentType: 'part_time', japaneseLevel: 'N4', hourlyWageJpy: 1300, contact: '03-0000-5124' },
  { author: 'student', ageHours: 20, daysLeft: 1, kind: 'baito', title: 'Đóng hộp cơm bento, ca đêm', employer: 'Thực phẩm Musashi Kobo', prefecture: 'JP-11', workplace: 'Thành phố Toda, có xe đưa đón từ ga',
    description: 'Xếp thức ăn vào hộp trên dây chuyền từ 22:00 đến 5:00. Lương đã gồm phụ cấp đêm. Có quản lý người Việt hướng dẫn.',
    employmentType: 'part_time', hourlyWageJpy: 1500, contact: '048-000-0962' },
  { author: 'teacher', ageHours: 44, daysLeft: 21, kind: 'baito', title: 'スーパーのレジ・品出し（週2日から）', employer: 'フレッシュひなた 天王寺店', prefecture: 'JP-27', workplace: '大阪市天王寺区',
    description: 'レジと商品の陳列をお願いします。1日4時間から、試験期間はお休みできます。交通費支給。',
    employmentType: 'part_time', japaneseLevel: 'N3', hourlyWageJpy: 1220, contact: 'baito@fresh-hinata.example' },
  { author: 'secondMember', ageHours: 75, daysLeft: 9, kind: 'baito', title: 'Phân loại hàng trong kho, cuối tuần', employer: 'Kho vận Owari Hayate', prefecture: 'JP-23', workplace: 'Thành phố Komaki',
    description: 'Quét mã và xếp kiện hàng dưới 15 kg theo tuyến. Thứ Bảy và Chủ nhật, 9:00–17:00. Lương chuyển khoản hằng tuần.',
    employmentType: 'dispatch', japaneseLevel: 'N5', hourlyWageJpy: 1350, contact: 'owari-hayate.example/baito' },
  { author: 'member', ageHours: 600, daysLeft: -3, kind: 'baito', title: 'Dọn phòng khách sạn dịp cao điểm', employer: 'Khách sạn Sumida Akari', prefecture: 'JP-13', workplace: 'Quận Taito, gần ga Asakusa',
    description: 'Thay ga giường và dọn phòng tắm từ 10:00 đến 15:00, làm theo cặp.',
    employmentType: 'part_time', hourlyWageJpy: 1280, contact: '03-0000-8843' },
];
