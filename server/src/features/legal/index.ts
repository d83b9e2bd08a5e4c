import escapeHtml from 'escape-html';
import { z } from 'zod';
import { createHtmlResponse } from '../../http/htmlPage.js';
import { getPreferredLanguage, languageSchema, type Language } from '../../http/language.js';
import { defineRoute } from '../../http/route.js';
import type { Feature } from '../feature.js';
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

const getLegalPage = defineRoute({
  method: 'get',
  path: '/legal/:document',
  operationId: 'getLegalPage',
  summary: 'The terms, community rules, privacy policy or account deletion page',
  access: 'public',
  params: z.object({ document: z.enum(DOCUMENT_NAMES) }),
  query: z.object({ language: languageSchema.optional() }),
  response: z.string(),
  responseType: 'text/html',
  handler({ config, request, params, query }) {
    const language = query.language ?? getPreferredLanguage(request);
    return createHtmlResponse({
      language,
      title: TEXTS[language].documents[params.document].title,
      bodyHtml: renderDocument(params.document, language, config.CONTACT_EMAIL),
    });
  },
});

export const legalFeature: Feature = { routes: [getLegalPage] };
