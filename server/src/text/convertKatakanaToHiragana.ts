const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Unlike wanakana's conversion, keeps ー and Latin letters as they are. */
export function convertKatakanaToHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}
