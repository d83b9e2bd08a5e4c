import escapeHtml from 'escape-html';
import type { Language } from './language.js';
import { RawResponse } from './route.js';

const STYLE = `
  :root { color-scheme: light dark; font: 17px/1.7 system-ui, sans-serif }
  body { max-width: 40rem; margin: 0 auto; padding: 1.5rem 1.25rem 3rem; overflow-wrap: anywhere }
  h1 { font-size: 1.6rem; line-height: 1.35 }
  h2 { font-size: 1.15rem; margin: 2rem 0 0.25rem }
  img { max-width: 100% }
  nav { display: flex; flex-wrap: wrap; gap: 0.5rem 1.25rem; margin-top: 2.5rem }`;

export interface HtmlPage {
  language: Language;
  title: string;
  /** Inserted as it is: pass every text in it through `escapeHtml`. */
  bodyHtml: string;
  /** Shown by chat apps beside a shared link. */
  previewImageUrl?: string | null;
}

export function createHtmlResponse({
  language,
  title,
  bodyHtml,
  previewImageUrl,
}: HtmlPage): RawResponse {
  const html = `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Hasu</title>
<meta property="og:title" content="${escapeHtml(title)}">
${previewImageUrl ? `<meta property="og:image" content="${escapeHtml(previewImageUrl)}">` : ''}
<style>${STYLE}</style>
</head>
<body>
<h1>${escapeHtml(title)}</h1>
${bodyHtml}
</body>
</html>`;
  return new RawResponse((response) => {
    response.type('html').send(html);
  });
}
