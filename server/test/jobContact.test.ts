import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseContact } from '../src/features/jobs/contact.js';

test.each([
  ['090-1234-5678', 'tel:09012345678'],
  ['０９０ー１２３４ー５６７８', 'tel:09012345678'],
  ['03(1234)5678', 'tel:0312345678'],
  ['090.123.4567', 'tel:0901234567'],
  ['(+84) 90 123 4567', 'tel:+84901234567'],
  ['+81 (0)90-1234-5678', 'tel:+819012345678'],
  ['\u202a+84 90 123 4567\u202c', 'tel:+84901234567'],
  ['TEL：090−1234−5678', 'tel:09012345678'],
  ['Zalo: 0912345678', 'tel:0912345678'],
  ['TEL 03-1234-5678', 'tel:0312345678'],
  ['090-1234-5678 (Lan)', 'tel:09012345678'],
  ['example.jp', 'https://example.jp/'],
  ['saiyo+vn@hasu.example', 'mailto:saiyo+vn@hasu.example'],
  ['ｓａｉｙｏ＠ｈａｓｕ．ｅｘａｍｐｌｅ', 'mailto:saiyo@hasu.example'],
  ['mailto:saiyo@hasu.example', 'mailto:saiyo@hasu.example'],
  ['hasu.example/tuyen-dung?id=1', 'https://hasu.example/tuyen-dung?id=1'],
  ['hasu.example/@shop', 'https://hasu.example/@shop'],
  ['Https://Hasu.example:8443', 'https://hasu.example:8443/'],
  ['http://hasu.example/求人', 'http://hasu.example/%E6%B1%82%E4%BA%BA'],
])('links %s to %s', (contact, expectedUrl) => {
  expect(parseContact(contact)?.url).toBe(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  'javascript://hasu.example/%0Aalert(1)',
  'intent://hasu.example#Intent;end',
  'ftp://hasu.example',
  'sms:09012345678',
  'tel:*123#',
  'sip:lan@hasu.example',
  'mailto:lan@hasu.example?bcc=minh@hasu.example',
  'https://bank.example@hasu.example',
  'Nhắn tin cho mình',
  '1234',
  '090-1234-5678 hoặc 080-1234-5678',
])('refuses %s', (contact) => {
  expect(parseContact(contact)).toBeNull();
});

test('gives only tel, mailto, http and https URLs', () => {
  const prefix = fc.constantFrom('', 'tel:', 'mailto:', 'https://', 'app://', 'data:');
  const body = fc.oneof(fc.string(), fc.domain(), fc.emailAddress(), fc.webUrl());
  const property = fc.property(prefix, body, (...parts) => {
    const link = parseContact(parts.join(''));
    expect(link === null || /^(tel|mailto|https?):/.test(link.url)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('does not read a chat handle as a web address', () => {
  expect(parseContact('lan.nguyen')).toBeNull();
});
