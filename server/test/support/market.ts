export const LISTING_INPUT = {
  title: 'Xe đạp cũ',
  description: 'Còn chạy tốt',
  cityId: 'jp-tokyo',
  priceJpy: 5000,
};

export const SHOP_INPUT = { name: 'Tạp hóa Lan', description: 'Zalo 0900', cityId: 'jp-tokyo' };

export async function createListing(member, fields = {}) {
  const request = member.api.post('/listings').send({ ...LISTING_INPUT, ...fields });
  return (await request.expect(201)).body;
}

export async function createShop(member, fields = {}) {
  const request = member.api.post('/shops').send({ ...SHOP_INPUT, ...fields });
  return (await request.expect(201)).body;
}
