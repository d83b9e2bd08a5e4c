import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { normalizeSearchText } from '../src/text/normalizeSearchText.js';
import { buildSearchFilter } from '../src/text/searchFilter.js';
import { createLineSchema, createTextSchema } from '../src/text/textSchema.js';
import { buildSearchVector } from '../src/text/textSearch.js';
import { startTestServer } from './support/testServer.js';

const { database } = await startTestServer();

fc.configureGlobal({ seed: 1, numRuns: 300 });
const createArbitrary = (characters: string) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength: 1 });
const anyText = fc.string({
  unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.string()),
});
const vietnameseText = createArbitrary('aăâeêoôơuưiyđnghắậểộờữỹ ');
const japaneseText = createArbitrary('がっこうぱはばバスパンー東京都々𠮷');

describe('text schemas', () => {
  const schema = createTextSchema({ min: 2, max: 3 });

  test('count code points after trimming and NFC', () => {
    expect(schema.parse(` ${'ệ𠮷ữ'.normalize('NFD')}\u3000`)).toBe('ệ𠮷ữ');
  });

  test.each(['a\0', 'a\ud800', '\udc00a'])('reject %j', (text) => {
    expect(schema.safeParse(text).error?.issues[0].message).toBe('invalid');
  });

  test('a line has no line breaks', () => {
    expect(createLineSchema({ min: 1, max: 10 }).parse('a\r\nb')).toBe('a b');
  });
});

describe('normalizeSearchText', () => {
  test.each([
    ['  ĐÀ   Nẵng ', 'da nang'],
    ['ＪＬＰＴ\u3000Ｎ２', 'jlpt n2'],
    ['ｶﾞｯｺｳ', 'ガッコウ'],
  ])('turns %j into %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(anyText.map(normalizeSearchText), (text) => normalizeSearchText(text) === text),
    );
  });

  test('reduces Vietnamese to the same ASCII in any case and Unicode form', () => {
    fc.assert(
      fc.property(vietnameseText, (text) => {
        expect(normalizeSearchText(text)).toMatch(/^[a-z ]*$/);
        expect(normalizeSearchText(text.toUpperCase().normalize('NFD'))).toBe(
          normalizeSearchText(text),
        );
      }),
    );
  });

  test('keeps Japanese voicing marks', () => {
    fc.assert(
      fc.property(japaneseText, (text) => normalizeSearchText(text.normalize('NFD')) === text),
    );
  });
});

describe('text search', () => {
  /** A match has to pass both the row's condition and the index's. */
  async function isMatch(text: string, query: string) {
    const values = [buildSearchVector(text)];
    const filter = buildSearchFilter(values, query);
    if (!filter) return false;
    const { rows } = await database.query(
      `SELECT ${filter.sql} AND ${filter.indexSql} AS matches FROM (SELECT $1::tsvector AS search_vector) post`,
      values,
    );
    return rows[0].matches;
  }

  test.each([
    ['Trung tâm ở Đà Nẵng', 'da nang', true],
    ['Trung tâm ở Đà Nẵng', 'NẴNG trung', true],
    ['Trung tâm ở Đà Nẵng', 'da na', true],
    ['Danh sách kỹ năng', 'da nang', false],
    ['Shin-Osaka', 'shin osaka?', true],
    ['JR西新宿駅', '新宿', true],
    ['JR西新宿駅', '駅', true],
    ['JR西新宿駅', 'jr西', true],
    ['東京と京都', '東京都', false],
    ['がっこう', 'かっこう', false],
    ['アルバイト募集', 'ばいと', true],
    ['Giảm 50%', '50%', true],
    ['Giảm 500', '50%', false],
    ['abc', '%', false],
    ['abc', 'a_c', false],
    ['abc', "'!\\", false],
  ])('in %j, the query %j matches: %s', async (text, query, expected) => {
    expect(await isMatch(text, query)).toBe(expected);
  });

  test('finds any part of Japanese text', async () => {
    await fc.assert(
      fc.asyncProperty(japaneseText, japaneseText, japaneseText, (prefix, part, suffix) =>
        isMatch(prefix + part + suffix, part),
      ),
    );
  });

  test('any text finds itself, unless it has nothing to search for', async () => {
    await fc.assert(
      fc.asyncProperty(anyText, async (text) => {
        expect(Boolean(await isMatch(text, text))).toBe(buildSearchVector(text) !== '');
      }),
    );
  });
});
