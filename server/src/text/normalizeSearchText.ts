/** Latin accents and tone marks. The Japanese voicing marks, U+3099 and U+309A, lie outside. */
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

/**
 * The form in which every search compares text: case, width, Vietnamese accents and repeated
 * white space are ignored, and Japanese voicing marks are kept. `Ð` (eth) counts as `Đ`, which it
 * replaces in text from older Vietnamese fonts.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_DIACRITICS, '')
    .replace(/[đð]/g, 'd')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}
