import { toHiragana } from 'wanakana';

interface SearchableWord {
  word: string;
  reading: string;
  hanViet: string | null;
  meaningsVi: string[];
}

const KATAKANA_OFFSET = 0x60;
const searchKeys = new WeakMap<SearchableWord, string>();

/** Folds case, width, katakana and Vietnamese accents. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/đ/g, 'd')
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}

function getSearchKey(entry: SearchableWord): string {
  const key =
    searchKeys.get(entry) ??
    foldText([entry.word, entry.reading, entry.hanViet, ...entry.meaningsVi].join('\n'));
  searchKeys.set(entry, key);
  return key;
}

/** Keeps the words whose spelling, reading (also in romaji), Hán-Việt or meaning has `query`. */
export function filterWords<Word extends SearchableWord>(words: Word[], query: string): Word[] {
  const text = foldText(query).trim().replace(/\s+/g, ' ');
  if (text === '') return words;
  // A half-typed syllable ("benk") is left out.
  const kana = /^[a-z' -]+$/i.test(query) ? toHiragana(text).replace(/[a-z]{1,2}$/, '') : '';
  return words.filter((entry) => {
    const key = getSearchKey(entry);
    return key.includes(text) || (kana !== '' && key.includes(kana));
  });
}
