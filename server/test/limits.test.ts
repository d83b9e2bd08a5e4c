import { expect, test } from 'vitest';
import { loadDevConfig } from '../dev/environment.js';
import { startTestServer } from './support/testServer.js';

const { createMember } = await startTestServer({ settings: { WRITES_PER_MINUTE: '2' } });

test("limits one account's writes, but not its reads or other accounts", async () => {
  const { api } = await createMember();
  await api.put('/me').expect(200);
  await api.put('/me').expect(200);

  await api.put('/me').expect(429).expect('Retry-After', /^\d+$/);
  await api.get('/me').expect(200);
  await (await createMember()).api.put('/me').expect(200);
});

test('refuses an oversized body', async () => {
  const { api } = await createMember();
  const { body } = await api
    .put('/me')
    .send({ bio: 'a'.repeat(300_000) })
    .expect(413);
  expect(body.code).toBe('payload_too_large');
});

test.each([
  ['json', '{"bio":'],
  ['form', 'bio=hello'],
])('refuses a body that is not JSON (%s)', async (type, content) => {
  const { api } = await createMember();
  const { body } = await api.put('/me').type(type).send(content).expect(400);
  expect(body.code).toBe('malformed_request');
});

test('names an invalid setting', () => {
  expect(() => loadDevConfig({ SECRET_KEY: 'short' })).toThrow('SECRET_KEY');
});
