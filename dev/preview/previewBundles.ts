import { runBuild, runMetro } from 'metro';
import { compileStylesheet } from '../compileStylesheet';
import { PREVIEW_ENTRY_FILE, previewMetroConfig } from './metroConfig';
import type { PreviewBundle } from './startPreviewServer';

/** Builds the preview once, in production mode, and keeps it in memory. */
export async function buildPreviewBundle(): Promise<PreviewBundle> {
  const [{ code }, css] = await Promise.all([
    runBuild(previewMetroConfig, {
      entry: PREVIEW_ENTRY_FILE,
      platform: 'web',
      minify: false,
      unstable_transformProfile: 'hermes-stable',
    }),
    compileStylesheet('web'),
  ]);
  return {
    url: '/preview.bundle',
    serveScript: (_request, response) =>
      response.setHeader('Content-Type', 'text/javascript; charset=utf-8').end(code),
    getStylesheet: () => Promise.resolve(css),
  };
}

/** Watches the source, so that each page load gets the current code in development mode. */
export async function watchPreviewBundle(): Promise<PreviewBundle> {
  const metro = await runMetro(previewMetroConfig, { watch: true });
  const query = 'platform=web&dev=true&unstable_transformProfile=hermes-stable';
  return {
    url: `/${PREVIEW_ENTRY_FILE.replace(/\.tsx$/, '.bundle')}?${query}`,
    serveScript: (request, response) =>
      metro.processRequest(request, response, () => response.writeHead(404).end()),
    getStylesheet: () => compileStylesheet('web'),
  };
}
