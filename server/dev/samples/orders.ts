import { randomUUID } from 'node:crypto';
import { queryRows } from '../../src/database/query.js';
import { insertOrder } from '../../src/features/orders/queries.js';
import type { OrderInput } from '../../src/features/orders/schemas.js';
import { getRelativeDate, type SampleContext } from './sampleContext.js';

interface SampleOrder extends Omit<OrderInput, 'deadline' | 'placeId'> {
  daysLeft: number;
  /** Into the sample labour export companies, the most reviewed first. */
  companyIndex?: number;
}

const SAMPLE_ORDERS: SampleOrder[] = [
  {
    field: 'Chế biến thực phẩm',
    prefecture: 'JP-12',
    openings: 18,
    salaryJpy: 195_000,
    daysLeft: 3,
    companyIndex: 0,
    contractMonths: 36,
    totalFeeVnd: 98_000_000,
    requirements:
      '• Nam, nữ từ 18 đến 32 tuổi, tốt nghiệp THPT\n• Không yêu cầu kinh nghiệm, học tiếng Nhật 5 tháng sau khi trúng tuyển\n• Làm cơm hộp và món ăn sẵn (惣菜) trong nhà xưởng\n• Phỏng vấn trực tiếp tại Hà Nội',
  },
  {
    field: 'Hàn bán tự động',
    prefecture: 'JP-34',
    openings: 6,
    salaryJpy: 210_000,
    daysLeft: 9,
    companyIndex: 1,
    contractMonths: 36,
    totalFeeVnd: 92_000_000,
    requirements:
      '• Từ 20 đến 35 tuổi, có 1 năm kinh nghiệm hàn\n• Thị lực từ 8/10, không mù màu\n• Thi tay nghề trước khi phỏng vấn',
  },
  {
    field: 'Hộ lý (kaigo)',
    prefecture: 'JP-27',
    openings: 10,
    salaryJpy: 215_000,
    daysLeft: 16,
    companyIndex: 0,
    contractMonths: 36,
    totalFeeVnd: 45_000_000,
    requirements:
      '• Từ 19 đến 35 tuổi, ưu tiên đã học điều dưỡng\n• Đạt N4 trước khi xuất cảnh\n• Hỗ trợ người cao tuổi ăn uống, tắm rửa và vận động; có ca đêm từ năm thứ hai',
  },
  {
    field: 'Nông nghiệp nhà kính',
    prefecture: 'JP-43',
    openings: 4,
    salaryJpy: 180_000,
    daysLeft: 24,
    companyIndex: 2,
    contractMonths: 12,
    totalFeeVnd: 52_000_000,
    requirements:
      '• Từ 20 đến 38 tuổi, nhận cả hai vợ chồng\n• Trồng, thu hoạch và đóng gói cà chua\n• Phỏng vấn trực tuyến',
  },
  {
    field: 'Lắp ráp linh kiện điện tử',
    prefecture: 'JP-20',
    openings: 24,
    salaryJpy: 188_000,
    daysLeft: 33,
    companyIndex: 1,
    contractMonths: 36,
    requirements:
      '• Từ 18 đến 30 tuổi, thị lực tốt, khéo tay\n• Làm hai ca trong phòng sạch\n• Thi kiểm tra kỹ năng và phỏng vấn',
  },
  {
    field: 'Chế biến thực phẩm',
    prefecture: 'JP-01',
    openings: 12,
    salaryJpy: 184_000,
    daysLeft: 45,
    requirements:
      '• Từ 18 đến 35 tuổi, không dị ứng hải sản\n• Sơ chế và đóng gói sò điệp, cá hồi\n• Xí nghiệp hỗ trợ tiền sưởi mùa đông',
  },
  {
    field: 'Lắp dựng giàn giáo',
    prefecture: 'JP-11',
    openings: 5,
    salaryJpy: 225_000,
    daysLeft: -5,
    companyIndex: 0,
    contractMonths: 36,
    totalFeeVnd: 75_000_000,
    requirements: '• Từ 19 đến 32 tuổi, sức khỏe tốt, không sợ độ cao\n• Thi thể lực và phỏng vấn',
  },
];

export async function seedOrders(context: SampleContext): Promise<void> {
  const companies = await queryRows<{ id: string }>(
    context.database,
    `SELECT id FROM places WHERE category = 'labour_export' ORDER BY rating_count DESC, name`,
  );
  for (const { daysLeft, companyIndex, ...order } of SAMPLE_ORDERS) {
    await insertOrder(context.database, {
      ...order,
      id: randomUUID(),
      moderatorId: context.accountIds.moderator,
      deadline: getRelativeDate(context.clock.now(), daysLeft),
      placeId: companyIndex === undefined ? null : companies[companyIndex]?.id,
    });
  }
}
