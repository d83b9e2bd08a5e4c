/** The only test file that imports the whole bundled dictionary. */
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { importDictionary } from '../../src/features/dictionary/importDictionary.js';
import { startTestServer } from '../support/testServer.js';

const { database, guest } = await startTestServer();

beforeAll(() => importDictionary(database), 600_000);

const getBody = async (path: string, query = {}) =>
  (await guest.get(encodeURI(path)).query(query).expect(200)).body;
const search = async (q: string, dir = 'ja-vi') => (await getBody('/dictionary', { q, dir })).items;
const searchWords = async (q: string, dir?: string) =>
  (await search(q, dir)).map(({ word }) => word);
const getEntry = async (q: string) => getBody(`/dictionary/entries/${(await search(q))[0].id}`);

/** Parses space-separated `query=word` pairs, in which `_` stands for a space. */
const parsePairs = (text: string) =>
  text.split(/\s+/).map((pair) => pair.replaceAll('_', ' ').split('='));

describe.each(['ja-vi', 'vi-ja'])('the first result under %s', (direction) => {
  test.each(
    parsePairs(`食べさせられなかった=食べる いらっしゃいます=いらっしゃる 引っ越してきました=引っ越す 進んでいます=進む
     行っちゃった=行く 高くなかった=高い 来なかった=来る 静かじゃない=静か 飲まなければなりません=飲む
     benkyou=勉強 benkyō=勉強 BENKYO=勉強 kinniku=筋肉 makenai=負ける benky=勉強 koohii=コーヒー
     げーむ=ゲーム ﾊﾟｿｺﾝ=パソコン 小1=小1 ｔシャツ=Tシャツ 學校=学校 すい込む=吸い込む すい込んだ=吸い込む
     一人=一人 立てました=立てる おねーさん=お姉さん 知らんかった=知る
     ${'がっこう'.normalize('NFD')}=学校 の=の これ=これ 珈琲=コーヒー 有難う=ありがとう
     an_toan=安全 dien_thoai=電話 ĐIỆN_THOẠI=電話 ${'học_tập'.normalize('NFD')}=勉強 nước=水
     hoà_bình=平和 hòa_bình=平和 kĩ_thuật=技術 kỹ_thuật=技術 con_chó=犬 cam_on=ありがとう mua=買う điện_tho=電話`),
  )('for %s is %s', async (query, word) => {
    expect((await searchWords(query, direction))[0]).toBe(word);
  });
});

describe.each([
  ['Telex keystrokes', 'ddi=行く ddieenj_thoaij=電話 nuwowcs=水 điện_thoaij=電話'],
  ['informal Vietnamese spellings', 'cty=会社 sđt=電話番号 bịnh=病気'],
  ['classifiers and function words', 'tờ_giấy=紙 một_con_chó=犬 đã_ăn=食べる đắt_quá=高い'],
  ['a main meaning against a minor one', 'biết=知る'],
  ['honorific prefixes', 'ご住所=住所 お忙しい=忙しい ごかぞく=家族'],
  ['honorific verb forms', 'お待ちください=待つ ご確認ください=確認 お帰りになる=帰る'],
  ['chat spellings', 'すごーい=すごい やばっ=やばい 使っちゃダメ=使う'],
  ['emoji and symbols', 'arigatou!!😊=ありがとう ※注意=注意'],
  ['unconverted consonants', 'しやくs=市役所 びょういn=病院'],
  ['romaji as it sounds', 'sensee=先生 arigato_gozaimas=ありがとうございます tokutei=特定'],
  ['English', 'hospital=病院 to_eat=食べる Overtime=残業'],
])('the first result for %s', (_kind, pairs) => {
  test.each(parsePairs(pairs))('for %s is %s', async (query, word) => {
    expect((await searchWords(query, 'vi-ja'))[0]).toBe(word);
  });
});

describe('search', () => {
  test('returns the reading, level and Vietnamese meanings', async () => {
    expect((await search(' 勉強 '))[0]).toMatchObject({
      word: '勉強',
      reading: 'べんきょう',
      jlpt: 'N5',
      hanViet: 'miễn cưỡng',
      meaningsVi: expect.arrayContaining(['học tập']),
      untranslated: false,
      match: { type: 'exact' },
    });
  });

  test('returns English for an untranslated word', async () => {
    expect((await search('被子植物門'))[0]).toMatchObject({
      meaningsVi: expect.arrayContaining(['Angiospermae']),
      untranslated: true,
    });
  });

  test('names the inflections and the dictionary form', async () => {
    expect((await search('勉強しました'))[0].match).toEqual({
      type: 'inflected',
      inflections: ['polite', 'past'],
      dictionaryForm: '勉強する',
    });
  });

  test.each([
    ['よんで', ['読む', '呼ぶ']],
    ['知らんかった', ['知る']],
    ['tyoutyo', ['蝶々']],
  ])('has in the top 3 for %s: %s', async (query, words) => {
    expect((await searchWords(query)).slice(0, 3)).toEqual(expect.arrayContaining(words));
  });

  test('checks an inflection against the part of speech', async () => {
    const words = await searchWords('きって');

    expect(words).toContain('切る');
    expect(words).not.toContain('着る');
  });

  test('ranks a Hán-Việt match after the words that mean the query', async () => {
    const items = await search('miễn cưỡng', 'vi-ja');

    expect(items[0].match.type).toBe('meaning');
    expect(items.find(({ word }) => word === '勉強').match.type).toBe('hanViet');
  });

  test('finds a word by its Hán-Việt reading without accents', async () => {
    expect(await searchWords('xa truong')).toContain('社長');
  });

  test('ranks words with the typed accents first', async () => {
    const words = await searchWords('đường', 'vi-ja');

    expect(words.slice(0, 5)).toEqual(expect.arrayContaining(['道', '砂糖']));
    expect(words.slice(0, 20)).not.toContain('陽');
  });

  test('lists exact matches before related words', async () => {
    const types = (await search('日本')).map(({ match }) => match.type);

    expect(types.lastIndexOf('exact') + 1).toBe(types.indexOf('related'));
  });

  test('ranks translated related words above untranslated ones', async () => {
    const flags = (await search('勉強しました')).map(({ untranslated }) => untranslated);

    expect(flags.lastIndexOf(false) + 1).toBe(flags.indexOf(true));
  });

  test('splits romaji under vi-ja', async () => {
    expect(await searchWords('watashi wa gakusei desu', 'vi-ja')).toContain('学生');
  });

  test('ranks the usual reading of a spelling above the rare ones', async () => {
    const readings = (await search('一日')).map(({ reading }) => reading);

    expect(readings.slice(0, 2).sort()).toEqual(['いちにち', 'ついたち']);
  });

  test.each([
    ['明日は会社を休みます', '明日 は 会社 を 休む'],
    ['今日は天気がいいですね。', '今日 は 天気 が いい ね'],
    ['パンと牛乳', 'パン と 牛乳'],
    ['授業に間に合いました', '授業 に 間に合う'],
    ['学生です', '学生 です'],
    ['watashi wa gakusei desu', '私 は 学生 です'],
    ['mua xe đạp mới', '買う 自転車 新しい'],
    ['toi mua xe dap', '私 買う 自転車'],
    ['tôi bị đau bụng', '私 腹痛'],
    ['袋はいりますか', '袋 は いる'],
    ['おなかがいたいです', 'お腹 が 痛い'],
    ['8時に駅で', '8時 に 駅 で'],
  ])('splits %s into %s', async (query, words) => {
    expect((await searchWords(query)).join(' ')).toBe(words);
  });

  test('returns 50 results at most', async () => {
    expect(await search('こう')).toHaveLength(50);
  });

  test.each(['xqzxqz', '%%__', '\\', "'", '😀'])('finds nothing for %s', async (query) => {
    expect(await search(query)).toEqual([]);
  });

  test('answers any text of 1 to 50 characters', async () => {
    const unit = fc.oneof(
      fc.constantFrom(...'食べるっていないをーッ々ﾞ㌀ankōđườ\u0301 \'"\\{}%_-.。'),
      fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
    );
    const property = fc.asyncProperty(
      fc.string({ unit, maxLength: 40, size: 'max' }),
      async (text) => {
        expect((await search(`${text}る`)).length).toBeLessThanOrEqual(50);
        expect((await search(`a${text}`, 'vi-ja')).length).toBeLessThanOrEqual(50);
      },
    );
    await fc.assert(property, { seed: 20270110 });
  });

  test.each([{}, { q: '  ' }, { q: 'あ'.repeat(51) }, { q: 'a\0' }, { q: 'a', dir: 'en' }])(
    'refuses %j',
    async (query) => {
      await guest.get('/dictionary').query(query).expect(400);
    },
  );
});

describe('entry', () => {
  test('has the data of the word page', async () => {
    const entry = await getEntry('勉強');

    expect(entry).toMatchObject({
      romaji: 'benkyō',
      furigana: [
        { text: '勉', reading: 'べん' },
        { text: '強', reading: 'きょう' },
      ],
      kanji: [{ character: '勉', strokeCount: 10 }, { character: '強' }],
    });
    expect(entry.senses[0]).toMatchObject({
      partsOfSpeech: expect.arrayContaining(['noun', 'suruVerb']),
      examples: [{ word: expect.stringContaining('勉強') }],
    });
    expect(entry.conjugations).toContainEqual({ inflections: ['polite'], text: '勉強します' });
  });

  test('lists the kanji spelling of a word shown in kana', async () => {
    expect((await getEntry('コーヒー')).otherSpellings).toContainEqual(
      expect.objectContaining({ word: '珈琲' }),
    );
  });

  test.each([
    ['音楽', 'âm nhạc'],
    ['楽観', 'lạc quan'],
    ['銀行', 'ngân hàng'],
    ['社長', 'xã trưởng'],
  ])('%s has the Hán-Việt reading %s', async (word, hanViet) => {
    expect((await getEntry(word)).hanViet).toBe(hanViet);
  });

  test('a batch keeps the order of the ids and leaves out unknown ones', async () => {
    const entries = [await getEntry('猫'), await getEntry('犬')];
    const ids = [entries[0].id, 'unknown', entries[1].id].join();

    expect(await getBody('/dictionary/entries', { ids })).toEqual({ items: entries });
  });

  test('an unknown id is not found', async () => {
    await guest.get('/dictionary/entries/unknown').expect(404);
  });
});

describe('kanji', () => {
  test('has its readings, one path a stroke, and common words', async () => {
    const kanji = await getBody('/kanji/会');

    expect(kanji).toMatchObject({
      onReadings: ['カイ', 'エ'],
      strokeCount: 6,
      untranslated: false,
    });
    expect(kanji.hanViet[0]).toBe('hội');
    expect(kanji.strokes).toHaveLength(6);
    expect(kanji.words.map(({ word }) => word)).toEqual(expect.arrayContaining(['会社', '社会']));
  });

  test.each(['あ', '会社'])('refuses %s', async (text) => {
    await guest.get(encodeURI(`/kanji/${text}`)).expect(400);
  });
});

describe('browsing', () => {
  test.each(['N5', 'N4'])('level %s opens without particles', async (level) => {
    const { items } = await getBody(`/dictionary/levels/${level}`);
    const entries = await getBody('/dictionary/entries', { ids: items.map(({ id }) => id).join() });

    expect(entries.items.flatMap(({ senses }) => senses[0].partsOfSpeech)).not.toContain(
      'particle',
    );
  });

  test.each([
    ['levels', 'level', 'N5'],
    ['topics', 'topic', 'immigration'],
  ])('the pages of %s hold each counted word once', async (collection, field, name) => {
    const ids = [];
    let cursor;
    do {
      const page = await getBody(`/dictionary/${collection}/${name}`, { cursor, limit: 50 });
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);

    const counts = (await getBody('/dictionary/collections'))[collection];
    expect(ids.length).toBeGreaterThan(50);
    expect(new Set(ids).size).toBe(ids.length);
    expect(counts).toContainEqual({ [field]: name, count: ids.length });
  });
});
