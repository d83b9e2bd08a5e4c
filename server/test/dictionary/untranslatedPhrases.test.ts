import { beforeAll, expect, test } from 'vitest';
import { importDictionary } from '../../src/features/dictionary/importDictionary.js';
import { startTestServer } from '../support/testServer.js';
import { EDICT_LINES, searchUncached, writeSources } from './support.js';

const { database } = await startTestServer();

const edictLines = [
  ...EDICT_LINES,
  '３猫 [さんねこ] /(n) three cats/',
  '猫が食べる [ねこがたべる] /(exp,v1) the cat eats/',
];

beforeAll(() => importDictionary(database, { paths: writeSources({ edictLines }) }));

test('lists the translated parts after an untranslated count', async () => {
  expect(await searchUncached(database, '3猫')).toMatchObject([
    { word: '3猫', match: { type: 'exact' } },
    { word: '猫', match: { type: 'sentencePart' } },
  ]);
});

test('splits an untranslated phrase of a sentence into its words', async () => {
  const items = await searchUncached(database, 'バスで猫が食べた');

  expect(items.map(({ word }) => word)).toEqual(['バス', '猫', '食べる']);
});
