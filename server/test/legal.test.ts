import { expect, test } from 'vitest';
import { DOCUMENT_NAMES } from '../src/features/legal/documents.js';
import { startTestServer } from './support/testServer.js';

const { guest } = await startTestServer({ settings: { CONTACT_EMAIL: 'operator@example.com' } });

test.each(DOCUMENT_NAMES)('serves %s in both languages with the contact address', async (name) => {
  for (const language of ['vi', 'ja']) {
    const { text } = await guest
      .get(`/legal/${name}`)
      .query({ language })
      .expect('Content-Type', /html/);
    expect(text).toContain(`<html lang="${language}">`);
    expect(text).toContain('mailto:operator@example.com');
  }
});

test("follows the browser's language by default", async () => {
  const { text } = await guest.get('/legal/privacy').set('Accept-Language', 'ja-JP,en;q=0.8');
  expect(text).toContain('プライバシーポリシー');
});

test('a page forbids inline scripts', async () => {
  const { headers } = await guest.get('/legal/terms').expect(200);
  expect(headers['content-security-policy']).toContain("script-src 'self'");
});
