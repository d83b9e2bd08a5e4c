import { expect, test } from 'vitest';
import { parseVideoId } from '../src/features/videos/parseVideoId.js';
import { listAllIds } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { guest, createMember } = await startTestServer();
const moderator = await createMember({ role: 'moderator' });
const ID = 'aB3_x-9Yz01';

function postVideo(fields = {}) {
  return moderator.api
    .post('/videos')
    .send({ title: 'Bài học số một', level: 'N5', videoId: ID, ...fields });
}

test.each([
  ID,
  `https://www.youtube.com/watch?v=${ID}`,
  `https://m.youtube.com/watch?app=desktop&v=${ID}&list=PL1&t=42s#comments`,
  `https://youtu.be/${ID}?si=abcdef`,
  `https://youtu.be/${ID}&t=10`,
  `Xem https://youtu.be/${ID}.`,
  `youtube.com/shorts/${ID}?feature=share`,
  `HTTPS://WWW.YOUTUBE.COM/live/${ID}/`,
  `https://www.youtube-nocookie.com/embed/${ID}?start=3`,
  `Xem "Bài 1" trên YouTube https://youtu.be/${ID}`,
  `<iframe src="https://www.youtube.com/embed/${ID}" allowfullscreen></iframe>`,
])('reads the video id from %s', (link) => {
  expect(parseVideoId(link)).toBe(ID);
});

test.each([
  'https://www.youtube.com/@channel',
  'https://www.youtube.com/playlist?list=PL1',
  'https://www.youtube.com/embed/videoseries?list=PL1',
  `https://notyoutube.com/watch?v=${ID}`,
  `https://youtube.com.example.com/watch?v=${ID}`,
  `https://youtu.be/${ID}extra`,
])('finds no video id in %s', (link) => {
  expect(parseVideoId(link)).toBeUndefined();
});

test('a pasted link is stored as its video id', async () => {
  const { body } = await postVideo({ videoId: ` https://youtu.be/${ID}?t=5\n` }).expect(201);
  expect(body.videoId).toBe(ID);
});

test('a link without a video is an error on the videoId field', async () => {
  const { body } = await postVideo({ videoId: 'https://example.com/video' }).expect(400);
  expect(body.fieldErrors).toEqual({ videoId: 'not_a_video_link' });
});

test('a level lists its videos newest first', async () => {
  const { body: older } = await postVideo({ level: 'N2' });
  await postVideo({ level: 'N1' });
  const { body: newer } = await postVideo({ level: 'N2' });
  expect(await listAllIds(guest, '/videos', { level: 'N2' })).toEqual([newer.id, older.id]);
});
