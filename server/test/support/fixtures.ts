import sharp from 'sharp';

export function createImage({ width = 40, height = 30 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'pink' } });
}

/** Uploads a small JPEG as `member` and returns the response body. */
export async function uploadImage(member, purpose = 'post') {
  const image = await createImage().jpeg().toBuffer();
  const request = member.api.post('/media').field('purpose', purpose);
  return (await request.attach('file', image, 'photo.jpg').expect(201)).body;
}

export const THREAD_INPUT = {
  topic: 'life',
  title: 'Hỏi về thuê nhà',
  body: 'Cần bao nhiêu tiền?',
};

export async function createThread(member, fields = {}) {
  const request = member.api.post('/threads').send({ ...THREAD_INPUT, ...fields });
  return (await request.expect(201)).body;
}

export async function createReply(member, thread, body = 'Khoảng 4 tháng tiền nhà') {
  return (await member.api.post(`/threads/${thread.id}/replies`).send({ body }).expect(201)).body;
}

/** Follows `nextCursor` and returns the items of every page. */
export async function listAllItems(api, path, query = {}) {
  const items = [];
  let cursor;
  do {
    const { body } = await api
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

/** The `id` of each listed item, or its `targetId` in a list of summaries. */
export async function listAllIds(api, path, query = {}) {
  return (await listAllItems(api, path, query)).map((item) => item.id ?? item.targetId);
}

export function reportContent(member, targetType, targetId) {
  return member.api.post('/reports').send({ targetType, targetId, reason: 'scam' });
}

export function postDecision(moderator, decision, targetType, targetId) {
  return moderator.api.post('/moderation/decisions').send({ targetType, targetId, decision });
}
