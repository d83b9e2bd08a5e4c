import { normalizeSearchText } from '../../../text/normalizeSearchText.js';

const TONE_MARKS = String.raw`\u0300\u0301\u0303\u0309\u0323`;
const TONE_MARK_PATTERN = new RegExp(`([${TONE_MARKS}])(\\S*)`, 'g');
const FINAL_Y_PATTERN = new RegExp(`(?<=(?:^| )(?:[hklmstv]|qu))y(?=[${TONE_MARKS}]?(?: |$))`, 'g');
const NEW_TONE_STYLE_PATTERN = new RegExp(
  `(o(?=[ae])|(?<!q)u(?=y))([aey])([${TONE_MARKS}])(?![\\p{L}\\p{M}])`,
  'giu',
);

export interface VietnameseKey {
  /** Without accents. */
  key: string;
  /** With accents, and equal for hoà and hòa or kĩ and kỹ. Has the same syllables as `key`. */
  spelling: string;
}

export function toVietnameseKey(text: string): VietnameseKey {
  const spelling = text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ð', 'đ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replace(TONE_MARK_PATTERN, '$2$1')
    .replace(FINAL_Y_PATTERN, 'i');
  return { key: normalizeSearchText(spelling), spelling };
}

/** Rewrites hoà, khoẻ and thuỷ as hòa, khỏe and thủy. The result is in NFC. */
export function normalizeToneStyle(text: string): string {
  return text.normalize('NFD').replace(NEW_TONE_STYLE_PATTERN, '$1$3$2').normalize('NFC');
}

/** Splits "bố; ba (miền Nam)" into its equivalents, at semicolons outside parentheses. */
export function splitMeanings(text: string): string[] {
  return text
    .split(/;(?![^(]*\))/)
    .map((meaning) => meaning.trim())
    .filter((meaning) => meaning !== '');
}

const CLASSIFIER_PATTERN = /^(?:con|cái|chiếc|quả|trái|cây|quyển|cuốn|sự|việc|màu|bị) (?=\S)/iu;

/** "con chó" becomes "chó". Text without a leading classifier is returned unchanged. */
export const stripClassifier = (text: string): string => text.replace(CLASSIFIER_PATTERN, '');
