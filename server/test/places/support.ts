export const PLACE_INPUT = {
  name: 'Du học Ánh Dương',
  category: 'study_abroad',
  country: 'VN',
  address: '18 Duy Tân, Cầu Giấy, Hà Nội',
  lat: 21.03,
  lng: 105.78,
};

export async function createPlace(moderator, fields = {}) {
  const request = moderator.api.post('/places').send({ ...PLACE_INPUT, ...fields });
  return (await request.expect(201)).body;
}
