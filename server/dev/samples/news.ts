import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '../../src/clock.js';
import { LANTERNS, WINTER_HOUSE } from './editorialDrawings.js';
import { MOUNT_FUJI, NOODLE_BOWL, SHRINE_GATE } from './forumDrawings.js';
import { attachSvgImages, type SampleContext } from './sampleContext.js';

const ARTICLES = [
  {
    category: 'life',
    ageHours: 2,
    svgs: [WINTER_HOUSE],
    title: 'Mùa đông đầu tiên ở Nhật: giữ ấm phòng mà không tốn điện',
    lines: [
      'Nhiều căn hộ cũ ở Nhật có tường mỏng và cửa kính một lớp, nên trong nhà có khi lạnh hơn bạn tưởng. Vài thay đổi nhỏ giúp phòng ấm hơn mà hóa đơn 電気代 không tăng vọt.',
      '# Bắt đầu từ cửa sổ',
      'Hơi ấm thoát ra nhiều nhất qua cửa kính. Hãy dán tấm 断熱シート bán ở cửa hàng 100 yên và dùng rèm dài chạm sàn.',
      '# Dùng điều hòa đúng cách',
      'Chọn chế độ 暖房, đặt khoảng 20 độ và hướng gió xuống dưới. Vệ sinh lưới lọc hai tuần một lần.',
      '# Đừng quên thông gió',
      'Nếu dùng lò sưởi dầu, mỗi giờ hãy mở cửa vài phút (換気) và luôn tắt lò trước khi ngủ.',
    ],
  },
  {
    category: 'food',
    ageHours: 26,
    svgs: [NOODLE_BOWL],
    title: 'Nấu phở bằng nguyên liệu mua ở siêu thị Nhật',
    lines: [
      'Không cần tới cửa hàng đồ Việt, bạn vẫn nấu được một nồi phở thơm.',
      '# Nước dùng',
      'Mua 牛すじ, hành tây và gừng. Hoa hồi (八角) và quế (シナモン) nằm ở quầy gia vị.',
      '# Thịt và rau',
      'Thịt thái mỏng loại しゃぶしゃぶ chần rất nhanh. Rau mùi được ghi là パクチー.',
    ],
  },
  {
    category: 'culture',
    ageHours: 75,
    svgs: [SHRINE_GATE],
    title: 'Đi lễ đầu năm: những điều nên biết trước khi vào đền',
    lines: [
      'Chuyến đi lễ đầu tiên trong năm gọi là 初詣. Ai cũng có thể tham gia.',
      '# Trình tự',
      'Cúi nhẹ trước cổng 鳥居, rửa tay, bỏ đồng xu vào hòm, rồi cúi hai lần, vỗ tay hai lần và cúi thêm một lần.',
    ],
  },
  {
    category: 'community',
    ageHours: 120,
    svgs: [LANTERNS],
    title: 'Đón Tết xa nhà: cùng gói bánh chưng với hàng xóm Nhật',
    lines: [
      'Nhiều nhóm người Việt mượn bếp của nhà văn hóa (公民館) để gói bánh chưng và mời hàng xóm cùng tham gia.',
      'Phòng thường phải đặt trước một tháng. Hãy hỏi quầy 国際交流 ở tòa thị chính nơi bạn sống.',
    ],
  },
  {
    category: 'culture',
    ageHours: 220,
    svgs: [MOUNT_FUJI],
    title: 'Vì sao người Nhật mong mơ thấy núi Phú Sĩ vào đầu năm',
    lines: [
      'Giấc mơ đầu tiên của năm gọi là 初夢. Mơ thấy núi Phú Sĩ, chim ưng hay quả cà tím được coi là điềm lành.',
    ],
  },
  {
    category: 'life',
    ageHours: 300,
    svgs: [],
    title: 'Chuyển nhà: ba nơi cần báo địa chỉ mới',
    lines: ['Hãy báo cho tòa thị chính (転入届), bưu điện và ngân hàng. Nhớ mang theo 在留カード.'],
  },
];

export async function seedNews(context: SampleContext): Promise<void> {
  const { database, clock, accountIds } = context;
  for (const { category, title, lines, ageHours, svgs } of ARTICLES) {
    const id = randomUUID();
    await database.query(
      'INSERT INTO articles (id, category, title, body, published_at) VALUES ($1, $2, $3, $4, $5)',
      [id, category, title, lines.join('\n\n'), addMilliseconds(clock.now(), -ageHours * HOUR_MS)],
    );
    await attachSvgImages(context, { targetId: id, ownerId: accountIds.moderator, svgs });
  }
}
