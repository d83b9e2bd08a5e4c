import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';
import { listenOnLoopback } from '../listenOnLoopback';
import { PROJECT_ROOT } from '../projectRoot';

/** Supplies the preview's JavaScript and CSS: built once for tests, or on request in development. */
export interface PreviewBundle {
  url: string;
  serveScript(request: IncomingMessage, response: ServerResponse): void;
  getStylesheet(): Promise<string>;
}

interface PreviewServerOptions {
  bundle: PreviewBundle;
  serverUrl: string;
  port?: number;
}

const serveProjectFile = serveStatic(PROJECT_ROOT);

export async function startPreviewServer({ bundle, serverUrl, port }: PreviewServerOptions) {
  const template = await readFile(path.join(__dirname, 'index.html'), 'utf8');
  const html = template.replace('{{serverUrl}}', serverUrl).replace('{{bundleUrl}}', bundle.url);

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    if (pathname === '/') {
      response.setHeader('Content-Type', 'text/html').end(html);
    } else if (pathname === '/styles.css') {
      bundle.getStylesheet().then(
        (css) => response.setHeader('Content-Type', 'text/css').end(css),
        (error: unknown) => response.writeHead(500).end(String(error)),
      );
    } else if (/\.(bundle|map)$/.test(pathname)) {
      bundle.serveScript(request, response);
    } else {
      serveProjectFile(request, response, () => response.writeHead(404).end());
    }
  });

  return {
    url: await listenOnLoopback(server, port),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
