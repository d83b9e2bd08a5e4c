import escapeHtml from 'escape-html';
import { createHtmlResponse } from '../../http/htmlPage.js';
import type { Language } from '../../http/language.js';
import { DOCUMENT_NAMES, type DocumentName } from './documents.js';
import { japaneseTexts } from './japaneseTexts.js';
import { vietnameseTexts } from './vietnameseTexts.js';

const TEXTS = { vi: vietnameseTexts, ja: japaneseTexts };

function renderLink(href: string, label: string): string {
  return `<a href="${escapeHtml(href)}">${escapeHtml(label)}</a>`;
}

function renderDocument(name: DocumentName, language: Language, contactEmail: string): string {
  const { documents, contactHeading } = TEXTS[language];
  const otherLanguage = language === 'vi' ? 'ja' : 'vi';
  const links = DOCUMENT_NAMES.map((linkedName) =>
    linkedName === name
      ? ''
      : renderLink(`${linkedName}?language=${language}`, documents[linkedName].title),
  );
  return [
    ...documents[name].sections.flatMap(({ heading, paragraphs }) => [
      `<h2>${escapeHtml(heading)}</h2>`,
      ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
    ]),
    `<h2>${escapeHtml(contactHeading)}</h2>`,
    `<p>${renderLink(`mailto:${contactEmail}`, contactEmail)}</p>`,
    `<nav>${links.join('')}${renderLink(`?language=${otherLanguage}`, TEXTS[otherLanguage].languageName)}</nav>`,
  ].join('\n');
}

export function createLegalPage(name: DocumentName, language: Language, contactEmail: string) {
  return createHtmlResponse({
    language,
    title: TEXTS[language].documents[name].title,
    bodyHtml: renderDocument(name, language, contactEmail),
  });
}
