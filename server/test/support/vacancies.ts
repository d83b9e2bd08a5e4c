export const JOB_INPUT = {
  kind: 'baito',
  title: 'Phục vụ quán phở',
  employer: 'Phở Gió Mùa',
  prefecture: 'JP-13',
  workplace: 'Ga Takadanobaba',
  description: 'Nhận gọi món và dọn bàn, ca tối.',
  employmentType: 'part_time',
  hourlyWageJpy: 1300,
  contact: '03-0000-5124',
  expiresAt: '2090-03-31',
};

export const ORDER_INPUT = {
  field: 'Chế biến thực phẩm',
  prefecture: 'JP-12',
  openings: 18,
  salaryJpy: 195_000,
  deadline: '2090-03-31',
  requirements: 'Từ 18 đến 32 tuổi',
};

export async function createJob(member, fields = {}) {
  return (
    await member.api
      .post('/jobs')
      .send({ ...JOB_INPUT, ...fields })
      .expect(201)
  ).body;
}

export async function createOrder(moderator, fields = {}) {
  return (
    await moderator.api
      .post('/orders')
      .send({ ...ORDER_INPUT, ...fields })
      .expect(201)
  ).body;
}
