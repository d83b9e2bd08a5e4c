const MAX_LARGE_WORD_LENGTH = 5;

/** `Text` props. The largest size ignores the phone's text size, which would wrap the word. */
export function getHeadwordStyle(word: string) {
  return word.length > MAX_LARGE_WORD_LENGTH
    ? ({ variant: 'figure', weight: 'semibold' } as const)
    : ({ variant: 'headword', allowFontScaling: false } as const);
}
