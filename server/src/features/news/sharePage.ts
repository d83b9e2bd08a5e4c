import escapeHtml from 'escape-html';
import { createHtmlResponse } from '../../http/htmlPage.js';
import type { Language } from '../../http/language.js';
import type { Article, ArticleBlock } from './schemas.js';

const BLOCK_TAGS = { heading: 'h2', paragraph: 'p' };

function renderBlock({ type, text }: ArticleBlock): string {
  return `<${BLOCK_TAGS[type]}>${escapeHtml(text)}</${BLOCK_TAGS[type]}>`;
}

export function createSharePage(
  { title, coverUrl, publishedAt, blocks }: Article,
  language: Language,
) {
  const date = new Date(publishedAt).toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'Asia/Tokyo',
  });
  const bodyHtml = [
    `<p>Hasu · <time datetime="${publishedAt}">${date}</time></p>`,
    coverUrl ? `<img src="${escapeHtml(coverUrl)}" alt="">` : '',
    ...blocks.map(renderBlock),
  ].join('\n');
  return createHtmlResponse({ language, title, bodyHtml, previewImageUrl: coverUrl });
}
