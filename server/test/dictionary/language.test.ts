import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { conjugate, listConjugations } from '../../src/features/dictionary/language/conjugate.js';
import { deinflect } from '../../src/features/dictionary/language/deinflect.js';
import { alignFurigana } from '../../src/features/dictionary/language/furigana.js';
import { toJapaneseKey } from '../../src/features/dictionary/language/japaneseText.js';
import { formatRomaji, parseRomaji } from '../../src/features/dictionary/language/romaji.js';
import { toVietnameseKey } from '../../src/features/dictionary/language/vietnameseText.js';

const SEED = { seed: 20270110 };
const createText = (characters: string) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength: 1 });

describe('conjugation', () => {
  test.each([
    ['書く', 'godan', 'te', '書いて'],
    ['行く', 'godanIku', 'past', '行った'],
    ['買う', 'godan', 'negative', '買わない'],
    ['問う', 'godanTou', 'past', '問うた'],
    ['ある', 'godanAru', 'negative,past', 'なかった'],
    ['くださる', 'godanHonorific', 'polite', 'くださいます'],
    ['くれる', 'ichidanKureru', 'imperative', 'くれ'],
    ['食べる', 'ichidan', 'causative,passive', '食べさせられる'],
    ['食べる', 'ichidan', 'polite,negative,past', '食べませんでした'],
    ['くる', 'kuru', 'negative', 'こない'],
    ['勉強', 'suruNoun', 'potential', '勉強できる'],
    ['愛する', 'suruSpecial', 'negative', '愛さない'],
    ['いい', 'iiAdjective', 'past', 'よかった'],
    ['高い', 'iAdjective', 'polite,past', '高かったです'],
    ['高い', 'iAdjective', 'polite,negative', '高くないです'],
    ['静か', 'naAdjective', 'polite,negative,past', '静かではありませんでした'],
  ])('%s (%s) in the form %s is %s', (word, wordClass, inflections, text) => {
    expect(conjugate(word, wordClass)).toContainEqual({
      inflections: inflections.split(','),
      text,
    });
  });

  test.each([
    ['安心', 'あんしん', 'n,adj-na,vs', '安心します', '安心です'],
    ['同じ', 'おなじ', 'adj-f,adj-na', '同じです', '同じな'],
    ['達する', 'たっする', 'vs-s', '達しない', '達さない'],
    ['わかる', 'わかる', 'v5r,vi', 'わかりません', 'わかれる'],
    ['できる', 'できる', 'v1,vi', 'できれば', 'できられる'],
    ['ある', 'ある', 'v5r-i,vi', 'あった', 'あれ'],
    ['お腹が空く', 'おなかがすく', 'exp,v5k', 'お腹が空いた', 'お腹が空こう'],
    ['いらっしゃる', 'いらっしゃる', 'v5aru,vi', 'いらっしゃい', 'いらっしゃれる'],
    ['行く', 'いく', 'v5k-s,vi', '行ける', '行きください'],
  ])('the table of %s (%s, %s) has %s but not %s', (word, reading, tags, included, excluded) => {
    const texts = listConjugations({ word, reading }, tags.split(',')).map(({ text }) => text);

    expect(texts).toContain(included);
    expect(texts).not.toContain(excluded);
  });

  test('deinflection finds the dictionary form of every conjugated form', () => {
    const endings = fc.constantFrom(
      ...[...'うくぐすつぬぶむる'].map((ending) => [ending, 'godan']),
      ['べる', 'ichidan'],
      ['くる', 'kuru'],
      ['ずる', 'zuru'],
      ['い', 'iAdjective'],
      ['', 'naAdjective'],
      ['', 'suruNoun'],
    );
    const property = fc.property(
      createText('見話あかたなべ'),
      endings,
      (stem, [ending, wordClass]) => {
        for (const { text } of conjugate(stem + ending, wordClass)) {
          expect(deinflect(text)).toContainEqual(
            expect.objectContaining({ text: stem + ending, wordClass }),
          );
        }
      },
    );
    fc.assert(property, SEED);
  });
});

describe('furigana', () => {
  const READINGS = { 学: ['ガク'], 校: ['コウ'], 人: ['ひと'], 受: ['う.ける'], 付: ['つ.ける'] };
  const alignWord = (word, reading) =>
    alignFurigana(word, reading, (kanji) => READINGS[kanji] ?? []);

  test.each([
    ['学校', 'がっこう', '学(がっ)校(こう)'],
    ['人々', 'ひとびと', '人(ひと)々(びと)'],
    ['受付', 'うけつけ', '受(うけ)付(つけ)'],
    ['大人', 'おとな', '大人(おとな)'],
    ['聞き手', 'ききて', '聞(き)き手(て)'],
  ])('%s read as %s is %s', (word, reading, expected) => {
    const segments = alignWord(word, reading);

    expect(
      segments.map((part) => part.text + (part.reading ? `(${part.reading})` : '')).join(''),
    ).toBe(expected);
  });

  test('the segments always add up to the word', () => {
    const property = fc.property(
      createText('学校人々きカA'),
      createText('がっこうひとき'),
      (word, reading) => {
        expect(
          alignWord(word, reading)
            .map(({ text }) => text)
            .join(''),
        ).toBe(word);
      },
    );
    fc.assert(property, SEED);
  });
});

describe('romaji', () => {
  test.each([
    ['べん|きょう', 'noun', 'benkyō'],
    ['おも|う', 'godanVerb', 'omou'],
    ['かよう', 'godanVerb', 'kayou'],
    ['コーヒー', 'noun', 'kōhī'],
    ['パーティー', 'noun', 'pātī'],
    ['ファイル', 'noun', 'fairu'],
    ['きん|えん', 'noun', "kin'en"],
    ['がっ|こう', 'noun', 'gakkō'],
    ['こんにちは', 'interjection', 'konnichiwa'],
    ['は', 'particle', 'wa'],
  ])('%s (%s) is written %s', (readings, partOfSpeech, expected) => {
    const segments = readings.split('|').map((text) => ({ text, reading: null }));

    expect(formatRomaji(segments, [partOfSpeech])).toBe(expected);
  });

  test.each([
    ['shimbun', 'しんぶん'],
    ['sinbun', 'しんぶん'],
    ['konnnichiha', 'こんにちは'],
    ['kinen', 'きんえん'],
    ['Tôkyô', 'とうきょう'],
    ['matcha', 'まっちゃ'],
    ['ra-men', 'らーめん'],
  ])('%s can be read as %s', (romaji, expected) => {
    expect(parseRomaji(romaji)).toContain(expected);
  });
});

describe('search keys', () => {
  test('a Japanese key is the same for composed and decomposed text', () => {
    const property = fc.property(createText('がぱヴカｶﾞー学Ａa１'), (text) => {
      expect(toJapaneseKey(text.normalize('NFD'))).toBe(toJapaneseKey(text));
    });
    fc.assert(property, SEED);
  });

  test('a Japanese key keeps voicing marks', () => {
    expect(toJapaneseKey('がっこう')).not.toBe(toJapaneseKey('かっこう'));
  });

  test('a Vietnamese key ignores case and Unicode form', () => {
    const property = fc.property(createText('đườngHòaỹK '), (text) => {
      expect(toVietnameseKey(text.normalize('NFD').toUpperCase())).toEqual(toVietnameseKey(text));
    });
    fc.assert(property, SEED);
  });

  test('tay and tai stay different words', () => {
    expect(toVietnameseKey('tay').key).not.toBe(toVietnameseKey('tai').key);
  });
});
