import { normalizeSearchText } from '../../../text/normalizeSearchText.js';

const SYLLABLE_PATTERN =
  /^(?:ngh?|[cgknpt]h|tr|[bcdghklmnpqrstvx])?[aeiouy]{1,3}(?:n[gh]|ch|[cmnpt])?$/;

export const listWords = (text: string): string[] => text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Whether `word`, with or without accents, has the form of one Vietnamese syllable. */
export const isVietnameseSyllable = (word: string) =>
  SYLLABLE_PATTERN.test(normalizeSearchText(word));

/** Chat abbreviations and southern spellings. */
const STANDARD_SPELLINGS = new Map(
  Object.entries({
    bhxh: 'bảo hiểm xã hội',
    bhyt: 'bảo hiểm y tế',
    bv: 'bệnh viện',
    cty: 'công ty',
    cv: 'công việc',
    dc: 'được',
    đc: 'được',
    đt: 'điện thoại',
    hđ: 'hợp đồng',
    ko: 'không',
    nv: 'nhân viên',
    sdt: 'số điện thoại',
    sđt: 'số điện thoại',
    tk: 'tài khoản',
    tts: 'thực tập sinh',
    vn: 'việt nam',
    xkld: 'xuất khẩu lao động',
    xklđ: 'xuất khẩu lao động',
    bịnh: 'bệnh',
    chánh: 'chính',
    nhơn: 'nhân',
    nhựt: 'nhật',
    nhứt: 'nhất',
  }),
);

const TELEX_LETTERS: [RegExp, string][] = [
  [/^dd/, 'đ'],
  [/(?<!q)uw?ow(?=.)/, 'ươ'],
  [/aa/, 'â'],
  [/ee/, 'ê'],
  [/oo/, 'ô'],
  [/aw/, 'ă'],
  [/ow/, 'ơ'],
  [/uw/, 'ư'],
];

const TELEX_TONE_MARKS = new Map([
  ['s', '\u0301'],
  ['f', '\u0300'],
  ['r', '\u0309'],
  ['x', '\u0303'],
  ['j', '\u0323'],
]);

/** A tone key follows the vowel, before or after the final consonant: hojc and hocj, but not visa. */
const TELEX_TONE_PATTERN = /(?<=[aăâeêioôơuưy][cghmnpt]*)[sfrxj](?![aeiouy])/;

/** Applies the Telex keys that the keyboard left in `word`. The tone mark goes last, as in keys. */
function decodeTelex(word: string): string {
  const letters = TELEX_LETTERS.reduce((text, [keys, letter]) => text.replace(keys, letter), word);
  const toneKey = TELEX_TONE_PATTERN.exec(letters)?.[0] ?? '';
  const syllable = letters.replace(TELEX_TONE_PATTERN, '') + (TELEX_TONE_MARKS.get(toneKey) ?? '');
  return syllable !== word && isVietnameseSyllable(syllable) ? syllable : word;
}

/** Rewrites Telex keystrokes (hocj) and informal spellings (ko). The result is in lower case. */
export function standardizeSpelling(text: string): string {
  return text
    .toLowerCase()
    .replace(/\p{L}+/gu, (word) => STANDARD_SPELLINGS.get(word) ?? decodeTelex(word));
}

const CLASSIFIERS =
  'con|cái|chiếc|quả|trái|cây|quyển|cuốn|sự|việc|màu|bị|bức|ngôi|căn|tờ|tấm|đôi|bông|củ';
const LEADING_WORDS_PATTERN = new RegExp(
  `^(?:(?:một|những|các|rất|hơi|đã|đang|sẽ) )?(?:(?:${CLASSIFIERS}|${normalizeSearchText(CLASSIFIERS)}) )?`,
  'iu',
);
const TRAILING_WORDS_PATTERN = /(?: (?:nhé|nhỉ|ạ|à|quá|lắm|rồi|nhiều))+$/iu;

/** "một con chó" becomes "chó", and "đắt quá" becomes "đắt". */
export function stripFunctionWords(text: string): string {
  return text.replace(TRAILING_WORDS_PATTERN, '').replace(LEADING_WORDS_PATTERN, '');
}
