import { convertKatakanaToHiragana } from '../../../text/convertKatakanaToHiragana.js';

const KANJI_PATTERN = /(?![々〆〇])\p{Script=Han}/gu;

export const listKanji = (text: string): string[] => text.match(KANJI_PATTERN) ?? [];

export const hasJapaneseScript = (text: string): boolean =>
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text);

/** ご住所 becomes 住所. Text without an honorific prefix is returned unchanged. */
export const stripHonorificPrefix = (text: string): string => text.replace(/^[おご御]/, '');

/** EDICT spells Latin letters and digits in full width (Ｔシャツ); people write Tシャツ. */
export function toDisplaySpelling(text: string): string {
  return text.replace(/[Ａ-Ｚａ-ｚ０-９]/g, (character) => character.normalize('NFKC'));
}

/** The key of a spelling or reading: ignores width, case, kana script, spaces and punctuation. */
export function toJapaneseKey(text: string): string {
  const composedText = text.replaceAll('゛', '\u3099').replaceAll('゜', '\u309a').normalize('NFKC');
  const key = convertKatakanaToHiragana(composedText.toLowerCase());
  return key.replace(/[\s\p{Variation_Selector}・、。,.!?「」『』"〜~]/gu, '') || key;
}

const LONG_VOWEL_PATTERN = new RegExp(
  [
    'ー',
    '(?<=[あかがさざただなはばぱまやゃらわぁ])あ',
    '(?<=[いきぎしじちにひびぴみりぃ])い',
    '(?<=[うくぐすずつぬふぶぷむゆゅる])う',
    '(?<=[えけげせぜてでねへべぺめれぇ])え',
    '(?<=[おこごそぞとどのほぼぽもよょろぉ])[うお]',
  ].join('|'),
  'g',
);

/** Drops from a hiragana key what romaji often omits: vowel length, and づ or ぢ against ず or じ. */
export function toSoundKey(hiraganaKey: string): string {
  return hiraganaKey.replaceAll('づ', 'ず').replaceAll('ぢ', 'じ').replace(LONG_VOWEL_PATTERN, '');
}
