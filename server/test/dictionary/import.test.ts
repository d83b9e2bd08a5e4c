import { writeFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { importDictionary } from '../../src/features/dictionary/importDictionary.js';
import { startTestServer } from '../support/testServer.js';
import { EDICT_LINES, findEntryId, searchUncached, writeSources } from './support.js';

const { database, guest } = await startTestServer();

const importSources = (options?) => importDictionary(database, { paths: writeSources(options) });
const replaceInEdict = (text: string, replacement: string) => ({
  edictLines: EDICT_LINES.map((line) => line.replace(text, replacement)),
});

async function getIdsByMeaning(query: string) {
  const items = await searchUncached(database, query);
  return Object.fromEntries(items.map(({ id, meaningsVi }) => [meaningsVi[0], id]));
}

beforeEach(() => importSources());

test('skips the import when no file changed', async () => {
  expect(await importSources()).toEqual({ status: 'unchanged' });
});

test('imports again when a data file changed', async () => {
  await importSources({ files: { 'jlpt/n5.tsv': ['word\treading\tenglish', '猫\tねこ\tcat'] } });

  expect(await searchUncached(database, '猫')).toMatchObject([{ jlpt: 'N5' }]);
});

test('rewrites only the entries that changed', async () => {
  const messages: string[] = [];
  const paths = writeSources(replaceInEdict('study desk', 'writing desk'));

  await importDictionary(database, { paths, onProgress: (message) => messages.push(message) });

  expect(messages).toContainEqual(expect.stringContaining('of 1 changed entries'));
});

test('finds an entry again that returns to EDICT', async () => {
  const id = await findEntryId(database, '猫');
  await importSources({ edictLines: EDICT_LINES.filter((line) => !line.startsWith('猫')) });

  await importSources();

  expect(await findEntryId(database, '猫')).toBe(id);
});

test('gives homographs different ids', async () => {
  expect(new Set(Object.values(await getIdsByMeaning('バス'))).size).toBe(3);
});

test('keeps the ids of homographs when one is reworded and their order changes', async () => {
  const ids = await getIdsByMeaning('バス');

  await importSources({ edictLines: replaceInEdict('bath/', 'tub/').edictLines.reverse() });

  expect(await getIdsByMeaning('バス')).toEqual({
    bus: ids.bus,
    tub: ids.bath,
    'bass (fish)': ids['bass (fish)'],
  });
});

test('keeps the id of an entry that gains a spelling', async () => {
  const id = await findEntryId(database, '食べる');

  await importSources({ edictLines: ['喰べる [たべる] /(v1,vt) to eat/', ...EDICT_LINES] });

  expect(await findEntryId(database, '喰べる')).toBe(id);
});

test('lists a translation whose sense moved, instead of attaching it to another sense', async () => {
  const result = await importSources(replaceInEdict('(2) diligence', '(2) discount'));

  expect(result).toMatchObject({ staleRows: [expect.stringContaining('meanings/all.tsv:5')] });
  expect((await searchUncached(database, '勉強'))[0].meaningsVi).toEqual(['học tập']);
});

test('keeps an entry that left EDICT readable by id, but out of searches', async () => {
  const id = await findEntryId(database, '猫');

  await importSources({ edictLines: EDICT_LINES.filter((line) => !line.startsWith('猫')) });

  expect((await guest.get(`/dictionary/entries/${id}`).expect(200)).body.word).toBe('猫');
  expect(await searchUncached(database, '猫')).toEqual([]);
});

test('leaves the dictionary unchanged when the import fails partway', async () => {
  const paths = writeSources(replaceInEdict('to eat', 'to devour'));
  writeFileSync(paths.strokes, 'not gzip');

  await expect(importDictionary(database, { paths })).rejects.toThrow();

  expect(await searchUncached(database, '食べる')).toMatchObject([{ meaningsVi: ['ăn'] }]);
});

test('answers every search during an import', async () => {
  let isImporting = true;
  const importing = importSources(replaceInEdict('bath', 'tub')).finally(() => {
    isImporting = false;
  });

  while (isImporting) expect(await searchUncached(database, 'バス')).toHaveLength(3);
  await importing;
});

test('imports once when two imports start together', async () => {
  const options = replaceInEdict('bath', 'bathtub');

  const results = await Promise.all([importSources(options), importSources(options)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['imported', 'unchanged']);
});

test('refuses an EDICT file without entries', async () => {
  await expect(importSources({ edictLines: [] })).rejects.toThrow('holds no EDICT entry');
});

test('names the file and line of a row with a missing column', async () => {
  const files = { 'jlpt/n5.tsv': ['word\treading\tenglish', '猫\tねこ'] };

  await expect(importSources({ files })).rejects.toThrow('jlpt/n5.tsv:2: expected 3 columns');
});
