import { callApi } from './callApi';
import type { Session, TestServer } from './startServer';

/** Returns the id of the best match for `word`. */
export async function findEntryId(server: TestServer, word: string): Promise<string> {
  const route = `GET /dictionary?q=${encodeURIComponent(word)}` as const;
  const { items } = await callApi<{ items: { id: string }[] }>(server, route);
  if (!items[0]) throw new Error(`The dictionary has no match for "${word}"`);
  return items[0].id;
}

export async function saveWords(server: TestServer, { token }: Session, words: string[]) {
  for (const word of words) {
    const body = { entryId: await findEntryId(server, word) };
    await callApi(server, 'POST /me/words', { token, body });
  }
}

/** Returns the spellings in My words, the last saved first. */
export async function listSavedWords(server: TestServer, { token }: Session): Promise<string[]> {
  const page = await callApi<{ items: { word: string }[] }>(server, 'GET /me/words', { token });
  return page.items.map(({ word }) => word);
}
