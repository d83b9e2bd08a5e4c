import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../src/clock.js';
import { runPeriodicTasks } from '../src/periodicTasks.js';
import { createImage, createThread, uploadImage } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const {
  url: serverUrl,
  guest,
  clock,
  context,
  createMember,
} = await startTestServer({
  settings: { LOG_LEVEL: 'silent' },
});
const member = await createMember();
const { MEDIA_DIRECTORY } = context.config;
const FIVE_MEGABYTES = 5 * 1024 * 1024;

const postFile = (content, fileName = 'photo.jpg') =>
  member.api.post('/media').attach('file', content, fileName);
const download = (url) => guest.get(url.replace(serverUrl, ''));
const readMetadata = async (url) => sharp((await download(url).expect(200)).body).metadata();
const listFiles = () => readdir(MEDIA_DIRECTORY, { recursive: true });

describe('uploading', () => {
  test('rotates a photo upright and removes its metadata', async () => {
    const photo = createImage({ width: 40, height: 30 })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
    const { body } = await postFile(await photo.jpeg().toBuffer()).expect(201);

    const { width, height, exif } = await readMetadata(body.url);
    expect({ width, height, exif }).toEqual({ width: 30, height: 40, exif: undefined });
  });

  test('accepts a PNG under any name, and scales it down with a thumbnail', async () => {
    const png = await createImage({ width: 3000, height: 300 }).png().toBuffer();
    const { body } = await postFile(png, 'photo.heic').expect(201);

    expect((await readMetadata(body.url)).width).toBe(2048);
    expect((await readMetadata(body.thumbnailUrl)).width).toBe(640);
  });

  test.each([
    ['text', async () => Buffer.from('not an image')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['a WebP image', () => createImage().webp().toBuffer()],
    [
      'a truncated JPEG',
      async () =>
        (await createImage({ width: 900, height: 900 }).jpeg().toBuffer()).subarray(0, 2000),
    ],
  ])('rejects %s and stores no file', async (_name, createContent) => {
    const filesBefore = await listFiles();
    const { body } = await postFile(await createContent()).expect(400);

    expect(body.code).toBe('unsupported_image');
    expect(await listFiles()).toEqual(filesBefore);
  });

  test.each([
    [FIVE_MEGABYTES, 201],
    [FIVE_MEGABYTES + 1, 413],
  ])('answers a file of %i bytes with %i', async (byteCount, status) => {
    await postFile(Buffer.concat([await createImage().jpeg().toBuffer()], byteCount)).expect(
      status,
    );
  });

  test('rejects an image with too many pixels', async () => {
    const png = await createImage({ width: 7300, height: 7300 }).png().toBuffer();
    expect((await postFile(png).expect(413)).body.code).toBe('image_too_large');
  });

  test('names the missing file', async () => {
    const { body } = await member.api.post('/media').field('purpose', 'post').expect(400);
    expect(body.fieldErrors).toEqual({ file: 'required' });
  });

  test('answers 503 when the media directory is unwritable', async () => {
    const directory = path.join(MEDIA_DIRECTORY, 'public');
    await rm(directory, { recursive: true, force: true });
    await writeFile(directory, '');
    onTestFinished(() => rm(directory));

    const { body } = await postFile(await createImage().jpeg().toBuffer()).expect(503);
    expect(body.code).toBe('storage_unavailable');
  });
});

describe('serving', () => {
  test('lets anyone cache a post image', async () => {
    const { url } = await uploadImage(member);
    await download(url)
      .expect('Cache-Control', /^public/)
      .expect('Content-Type', 'image/jpeg');
  });

  test('serves a chat image privately until its URL expires', async () => {
    const { url } = await uploadImage(member, 'chat');
    await download(url)
      .expect(200)
      .expect('Cache-Control', /^private/);
    clock.advance(2 * HOUR_MS);
    await download(url).expect(403);
  });

  test('serves a chat image only with its own signature', async () => {
    const [image, otherImage] = [
      await uploadImage(member, 'chat'),
      await uploadImage(member, 'chat'),
    ];

    await download(otherImage.url.replace(otherImage.id, image.id)).expect(403);
    await download(image.url.replace('/private', '')).expect(404);
  });
});

describe('clean-up', () => {
  test("keeps a draft's upload for 30 days and a posted image for good", async () => {
    const [draft, posted] = [await uploadImage(member), await uploadImage(member)];
    await createThread(member, { imageUrls: [posted.url] });

    clock.advance(29 * DAY_MS);
    await runPeriodicTasks(context);
    await download(draft.url).expect(200);

    clock.advance(2 * DAY_MS);
    await runPeriodicTasks(context);
    await download(draft.url).expect(404);
    await download(posted.url).expect(200);
  });

  test("deletes a deleted thread's images", async () => {
    const image = await uploadImage(member);
    const { id } = await createThread(member, { imageUrls: [image.url] });
    await member.api.delete(`/threads/${id}`);
    await runPeriodicTasks(context);

    await download(image.url).expect(404);
    await download(image.thumbnailUrl).expect(404);
  });

  test("deletes a deleted account's images after a storage fault ends", async () => {
    const owner = await createMember();
    const image = await uploadImage(owner);
    const directory = path.join(MEDIA_DIRECTORY, 'public');
    await rename(directory, `${directory}.offline`);
    await writeFile(directory, '');
    await owner.api.delete('/me').expect(204);

    await rm(directory);
    await rename(`${directory}.offline`, directory);
    await runPeriodicTasks(context);
    await download(image.url).expect(404);
  });
});
