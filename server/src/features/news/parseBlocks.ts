import type { ArticleBlock } from './schemas.js';

/** The space keeps a hashtag a paragraph. A Japanese keyboard types the full-width mark. */
const HEADING_MARK = /^[#＃]+\s+/;

export function parseBlocks(body: string): ArticleBlock[] {
  return body
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((line) => ({
      type: HEADING_MARK.test(line) ? 'heading' : 'paragraph',
      text: line.replace(HEADING_MARK, ''),
    }));
}
