import { callApi } from './callApi';
import type { Session, TestServer } from './startServer';

export function createThread(server: TestServer, { token }: Session, title: string, fields = {}) {
  return callApi<{ id: string }>(server, 'POST /threads', {
    token,
    body: { title, topic: 'life', body: 'Mong mọi người giúp đỡ.', ...fields },
  });
}

export function createReply(
  server: TestServer,
  { token }: Session,
  threadId: string,
  body: string,
) {
  return callApi(server, `POST /threads/${threadId}/replies`, { token, body: { body } });
}
