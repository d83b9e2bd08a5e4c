/** Ignores case, punctuation, text in parentheses, and "to", "I'm" or an article before a word. */
export function toEnglishKey(text: string): string {
  return text
    .toLowerCase()
    .replace(/\([^)]*\)/g, ' ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/^(?:to be|to|an?|the|i m) /, '');
}
