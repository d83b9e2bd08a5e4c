/** Kana and kanji, without punctuation. */
const JAPANESE_CHARACTER = /[\u3099-\u309a々〆ぁ-ゖゝゞァ-ヺーヽヾ\u3400-\u9fff\uf900-\ufaffｦ-ﾟ]/;

interface TextRun {
  text: string;
  isJapanese: boolean;
}

/** Splits `text` into runs of kana and kanji, each of `maxLength` at most, and the rest. */
export function splitJapaneseRuns(text: string, maxLength: number): TextRun[] {
  return text
    .split(new RegExp(`(${JAPANESE_CHARACTER.source}{1,${maxLength}})`))
    .map((part, index) => ({ text: part, isJapanese: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}
