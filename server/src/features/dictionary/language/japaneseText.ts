const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const KANJI_PATTERN = /(?![々〆〇])\p{Script=Han}/gu;

export const listKanji = (text: string): string[] => text.match(KANJI_PATTERN) ?? [];

export const hasJapaneseScript = (text: string): boolean =>
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text);

/** Unlike wanakana's conversion, keeps ー and Latin letters as they are. */
export function convertKatakanaToHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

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
