import { callApi } from './callApi';
import type { Session, TestServer } from './startServer';

export function createJob(server: TestServer, { token }: Session, fields = {}) {
  const body = {
    kind: 'japanese',
    title: 'Phiên dịch tại xí nghiệp',
    employer: 'Nghiệp đoàn Naniwa Mirai',
    prefecture: 'JP-27',
    workplace: 'Quận Chuo',
    description: 'Phiên dịch và dịch hợp đồng.',
    employmentType: 'full_time',
    hourlyWageJpy: 1300,
    contact: '06-0000-2418',
    expiresAt: '2090-03-31',
    ...fields,
  };
  return callApi<{ id: string }>(server, 'POST /jobs', { token, body });
}

export function createOrder(server: TestServer, { token }: Session, fields = {}) {
  const body = {
    field: 'Hàn bán tự động',
    prefecture: 'JP-34',
    openings: 6,
    salaryJpy: 210_000,
    deadline: '2090-03-31',
    requirements: 'Có 1 năm kinh nghiệm',
    ...fields,
  };
  return callApi<{ id: string }>(server, 'POST /orders', { token, body });
}
