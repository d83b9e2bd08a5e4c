/** The Learn tab's entries to review, My words and the word lists. */
export function StudyEntries() {
  return null;
}
