/** Each pattern with its replacement, applied in this order. */
const REPLACEMENTS: [RegExp, string][] = [
  // Emoji, and symbols around the text. Some words end in -, %, + or a separate voicing mark.
  [/\p{Extended_Pictographic}|\p{Emoji_Modifier}|\u200d|\ufe0f/gu, ' '],
  [/^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}\-－%％+゛゜]+$/gu, ''],
  [/\s+/g, ' '],
  // The question around a word, as typed into a web search: "tăng ca tiếng Nhật là gì".
  [/(?: trong)? ti[ếe]ng (?:nh[ậa]t|vi[ệe]t)(?= (?:ngh[ĩi]a )?l[àa] g[ìi]$)/iu, ''],
  [/ trong ti[ếe]ng (?:nh[ậa]t|vi[ệe]t)$|(?:(?: c[óo])? ngh[ĩi]a)? l[àa] g[ìi]$/iu, ''],
  // A dash or the kanji 一 in place of ー.
  [/(?<=[ぁ-ヶ])[-－‐−―─]|(?<=[ァ-ヶ])一(?=[ァ-ヶ])/g, 'ー'],
  // Laughter in a chat.
  [/(?<=[ぁ-ゖ])[wｗ]{2,}$/, ''],
];

/** Removes what surrounds the words of `query`. A query of symbols alone (〒) is kept. */
export function cleanQuery(query: string): string {
  const cleanedQuery = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    query,
  );
  return cleanedQuery || query;
}
