import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import escapeHtml from 'escape-html';
import express from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnPort } from '../src/http/listener.js';

const HOST = '127.0.0.1';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** The six-digit sign-in code in `text`, if any. */
  code: string | null;
}

interface InboxOptions {
  httpPort?: number;
  onMail?(mail: ReceivedMail): void;
}

async function parseMail(source: Buffer): Promise<ReceivedMail> {
  const { to, subject = '', text = '' } = await PostalMime.parse(source);
  return { to: to?.[0]?.address ?? '', subject, text, code: text.match(/\b\d{6}\b/)?.[0] ?? null };
}

function renderInbox(mails: ReceivedMail[]): string {
  const items = mails.map(
    (mail) => `<h2>${escapeHtml(mail.to)}: ${mail.code}</h2><pre>${escapeHtml(mail.text)}</pre>`,
  );
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="refresh" content="3">
    <title>Hasu mail inbox</title><h1>Hasu mail inbox</h1>${items.join('') || 'No mail yet.'}`;
}

/**
 * A local SMTP server that keeps what it receives, newest first. `GET /` shows the mail as a page,
 * and `GET /messages?to=<email>` returns it as a JSON array. `httpPort` defaults to a free port.
 */
export async function startMailInbox({ httpPort = 0, onMail }: InboxOptions = {}) {
  const mails: ReceivedMail[] = [];
  const listMails = (to?: unknown) => mails.filter((mail) => !to || mail.to === to);

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      buffer(stream)
        .then(parseMail)
        .then((mail) => {
          mails.unshift(mail);
          onMail?.(mail);
          callback();
        }, callback);
    },
  });
  const smtpListener = smtpServer.listen(0, HOST);
  await once(smtpListener, 'listening');

  const { httpServer, port, serveApp } = await listenOnPort(httpPort, HOST);
  const app = express()
    .get('/', (_request, response) => response.send(renderInbox(mails)))
    .get('/messages', (request, response) => response.json(listMails(request.query.to)));
  serveApp(app);

  return {
    smtpUrl: `smtp://${HOST}:${(smtpListener.address() as AddressInfo).port}`,
    url: `http://${HOST}:${port}`,
    listMails,
    async stop() {
      await new Promise<void>((resolve) => smtpServer.close(resolve));
      await promisify(httpServer.close.bind(httpServer))();
    },
  };
}
