import { expect, test } from 'vitest';
import { seedSamples } from '../dev/samples/index.js';
import { importDictionary } from '../src/features/dictionary/importDictionary.js';
import { createSession } from '../src/http/sessions.js';
import { findEntryId, writeSources } from './dictionary/support.js';
import { postDecision, reportContent } from './support/fixtures.js';
import { operations, resolveSchema } from './support/openApi.js';
import { startTestServer } from './support/testServer.js';

/** Every account gets this position, which no place or city has. */
const POSITION = [-47.31, -151.73];
const PRIVATE_VALUE = /private-[\w-]+@example\.com|-47\.31|-151\.73/g;
/** These send an image file. */
const BINARY_OPERATIONS = ['getImage', 'getPrivateImage'];
/** The table of an `{id}`, where it differs from the preceding path segment. */
const TABLES = {
  entries: 'dictionary_entries',
  corrections: 'dictionary_corrections',
  news: 'articles',
  orders: 'labour_orders',
};

const { context, database, guest, createClient } = await startTestServer();
await importDictionary(database, { paths: writeSources() });
const entryId = await findEntryId(database, '猫');
const accountIds = await seedSamples(context);
await database.query(
  `UPDATE users SET email = 'private-' || id || '@example.com',
     discoverable = true, approx_lat = $1, approx_lng = $2`,
  POSITION,
);

async function signIn(id) {
  const api = createClient(await createSession(database, id, new Date()));
  return { email: `private-${id}@example.com`, api };
}

const member = await signIn(accountIds.member);
const moderator = await signIn(accountIds.moderator);
await member.api.put(`/me/blocks/${accountIds.banned}`).expect(204);
await member.api
  .post(`/dictionary/entries/${entryId}/corrections`)
  .send({ meaning: 'con miu', senseNumber: 1 })
  .expect(201);
await reportContent(member, 'member', accountIds.engineer).expect(201);
await reportContent(member, 'member', accountIds.student).expect(201);
await postDecision(moderator, 'hide', 'member', accountIds.student).expect(204);

const PARAMETER_VALUES = {
  q: ['猫'],
  ids: [entryId],
  character: ['猫'],
  cityId: ['jp-tokyo'],
  lat: [35.69],
  lng: [139.7],
};

async function listValues(path, { name, schema }) {
  if (name !== 'id') return resolveSchema(schema).enum ?? PARAMETER_VALUES[name];
  const segment = path.match(/([\w-]+)\/\{id\}/)[1];
  const { rows } = await database.query(`SELECT id FROM ${TABLES[segment] ?? segment}`);
  return rows.map(({ id }) => id);
}

/** Every combination of the required parameters' values, with a position where one is accepted. */
async function listUrls({ path, parameters }) {
  let urls = [`${path}?`];
  for (const parameter of parameters) {
    const { name } = parameter;
    if (!parameter.required && !['lat', 'lng'].includes(name)) continue;
    const values = (await listValues(path, parameter)).map(encodeURIComponent);
    const addValue = (url, value) =>
      parameter.in === 'path' ? url.replace(`{${name}}`, value) : `${url}${name}=${value}&`;
    urls = urls.flatMap((url) => values.map((value) => addValue(url, value)));
  }
  // A page of one item has a cursor, which holds the values of the sort columns.
  const isPaged = parameters.some(({ name }) => name === 'cursor');
  return isPaged ? urls.flatMap((url) => [`${url}limit=1`, `${url}limit=100`]) : urls;
}

test.each(
  operations.filter(({ method, id }) => method === 'get' && !BINARY_OPERATIONS.includes(id)),
)("$path shows no other member's email or coordinates", async (operation) => {
  const statuses = [];
  for (const url of await listUrls(operation)) {
    for (const { api, email } of [{ api: guest }, member, moderator]) {
      const { status, text, body } = await api.get(url);
      const cursor = Buffer.from(body.nextCursor ?? '', 'base64url');
      const privateValues = `${text} ${cursor}`.match(PRIVATE_VALUE) ?? [];
      expect(
        privateValues.filter((value) => value !== email),
        url,
      ).toEqual([]);
      statuses.push(status);
    }
  }
  expect(statuses, 'the samples must give this route a response to check').toContain(200);
});
