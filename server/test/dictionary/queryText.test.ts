import { describe, expect, test } from 'vitest';
import { deinflect } from '../../src/features/dictionary/language/deinflect.js';
import { standardizeSpelling } from '../../src/features/dictionary/language/vietnameseSpelling.js';
import { toVietnameseKey } from '../../src/features/dictionary/language/vietnameseText.js';
import { cleanQuery } from '../../src/features/dictionary/search/cleanQuery.js';

describe('cleanQuery', () => {
  test.each([
    ['よろしく🙇‍♂️', 'よろしく'],
    ['【重要】', '重要'],
    ['楽しいwww', '楽しい'],
    ['tăng ca tiếng Nhật là gì?', 'tăng ca'],
    ['残業 nghĩa là gì', '残業'],
    ['con meo trong tieng nhat', 'con meo'],
    ['コ-ヒ-', 'コーヒー'],
    ['ラ一メン', 'ラーメン'],
  ])('rewrites %s as %s', (query, expected) => {
    expect(cleanQuery(query)).toBe(expected);
  });

  test.each(['học tiếng Nhật', 'là gì', 'ビール一杯', 'ko-hi-', 'C++', '〒'])(
    'keeps %s',
    (query) => {
      expect(cleanQuery(query)).toBe(query);
    },
  );
});

describe('standardizeSpelling', () => {
  test.each([
    ['hocj', 'học'],
    ['hojc', 'học'],
    ['DDieenj thoaij', 'điện thoại'],
    ['nuwowcs', 'nước'],
    ['truowngf', 'trường'],
    ['ko biết', 'không biết'],
  ])('reads %s as %s', (text, expected) => {
    expect(toVietnameseKey(standardizeSpelling(text))).toEqual(toVietnameseKey(expected));
  });

  test.each(['visa', 'coffee', 'benkyou', 'xe đạp'])('keeps %s', (text) => {
    expect(standardizeSpelling(text)).toBe(text);
  });
});

describe('an honorific form', () => {
  test('is named polite once', () => {
    expect(deinflect('お送りしました')).toContainEqual({
      text: '送る',
      wordClass: 'godan',
      inflections: ['polite', 'past'],
    });
  });

  test('needs its prefix', () => {
    expect(deinflect('休みになる').map(({ text }) => text)).not.toContain('休む');
  });
});
