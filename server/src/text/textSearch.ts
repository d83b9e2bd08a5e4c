/**
 * Full-text search that does not depend on the database's locale. Text is tokenised here, and
 * PostgreSQL only matches the tokens: store `buildSearchVector(...)` in a `tsvector` column with a
 * GIN index on its `to_word_keys`, and filter with `buildSearchFilter`.
 *
 * Japanese has no spaces, so it is indexed as overlapping character pairs and matches anywhere.
 * Other text matches by whole words, in any order, and by a prefix of the query's last word.
 */
import { convertKatakanaToHiragana } from './convertKatakanaToHiragana.js';
import { normalizeSearchText } from './normalizeSearchText.js';
import { createLineSchema } from './textSchema.js';

const JAPANESE = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー〆]`;
const JAPANESE_CHARACTER = new RegExp(JAPANESE, 'u');
const JAPANESE_PAIR_AT_END = new RegExp(`${JAPANESE}{2}$`, 'u');
const WORD = String.raw`(?:(?!${JAPANESE})[\p{L}\p{N}]){1,64}`;
const SYMBOL = String.raw`[\p{S}%_#&@]`;
const SEGMENT = new RegExp(`${JAPANESE}+|${WORD}|${SYMBOL}`, 'gu');
const TERM = new RegExp(`(?:${SEGMENT.source})+`, 'gu');

export const searchQuerySchema = createLineSchema({ min: 0, max: 100 }).optional();

/** Splits at white space and punctuation. */
function splitTerms(text: string): string[] {
  return convertKatakanaToHiragana(normalizeSearchText(text)).match(TERM) ?? [];
}

/** `n2合格` gives `n2`, `合格` and `格`. Tokens hold no quote or backslash, so need no escaping. */
function tokenizeTerm(term: string): string[] {
  return (term.match(SEGMENT) ?? []).flatMap((segment) => {
    if (!JAPANESE_CHARACTER.test(segment)) return [segment];
    const characters = [...segment];
    return characters.map((character, index) => character + (characters[index + 1] ?? ''));
  });
}

export function buildSearchVector(...texts: (string | null | undefined)[]): string {
  return splitTerms(texts.join(' '))
    .flatMap(tokenizeTerm)
    .map((token, index) => `'${token}':${index + 1}`)
    .join(' ');
}

function joinTokens(tokens: string[]): string {
  return tokens.map((token) => `'${token}'`).join(' <-> ');
}

/** Returns null for a blank query, which filters nothing. Punctuation alone matches nothing. */
export function buildSearchQuery(query: string | undefined): string | null {
  if (!query) return null;
  const terms = splitTerms(query);
  const phrases = terms.map((term, index) => {
    const tokens = tokenizeTerm(term);
    // In 新宿, the pair implies the last token 宿, whose prefix scan reads far more index entries.
    if (JAPANESE_PAIR_AT_END.test(term)) return joinTokens(tokens.slice(0, -1));
    const isPrefix = index === terms.length - 1 || JAPANESE_CHARACTER.test(tokens.at(-1) ?? '');
    return joinTokens(tokens) + (isPrefix ? ':*' : '');
  });
  return phrases.join(' & ');
}
