import { beforeEach, expect, test } from 'vitest';
import { importDictionary } from '../../src/features/dictionary/importDictionary.js';
import { startTestServer } from '../support/testServer.js';
import { EDICT_LINES, findEntryId, searchUncached, writeSources } from './support.js';

const { database, guest, createMember } = await startTestServer();
const moderator = await createMember({ role: 'moderator' });
const CORRECTIONS_PATH = '/moderation/dictionary-corrections';
let author;

beforeEach(async () => {
  author = await createMember({ displayName: 'Minh' });
  await database.query('TRUNCATE dictionary_corrections, dictionary_import');
  await importDictionary(database, { paths: writeSources() });
});

const postCorrection = async (word: string, body: object) =>
  author.api
    .post(`/dictionary/entries/${await findEntryId(database, word)}/corrections`)
    .send(body);
const suggestMeaning = async (word: string, meaning: string, senseNumber = 1) =>
  (await postCorrection(word, { meaning, senseNumber })).body;
const decideCorrection = ({ id }, decision: string) =>
  moderator.api.post(`${CORRECTIONS_PATH}/${id}/decision`).send({ decision });
const listPending = async () => (await moderator.api.get(CORRECTIONS_PATH).expect(200)).body.items;

test('a moderator sees a suggestion beside the current meanings', async () => {
  await suggestMeaning('猫', 'mèo;  con miu');

  expect(await listPending()).toMatchObject([
    {
      entry: { word: '猫' },
      previousMeanings: ['mèo'],
      meanings: ['mèo', 'con miu'],
      author: { displayName: 'Minh' },
    },
  ]);
});

test('a suggestion that is sent twice is stored once', async () => {
  const { id } = await suggestMeaning('猫', 'miu');
  await suggestMeaning('猫', 'miu');

  expect(await listPending()).toMatchObject([{ id }]);
});

test('a suggestion that changed after the moderator read it cannot be accepted', async () => {
  const correction = await suggestMeaning('猫', 'miu');
  await suggestMeaning('猫', 'chó');

  await decideCorrection(correction, 'accept').expect(404);
});

test.each([
  [{ meaning: ' ; ' }, 'meaning'],
  [{ meaning: 'miu', senseNumber: 2 }, 'senseNumber'],
])('refuses %j', async (body, field) => {
  expect((await postCorrection('猫', body)).body.fieldErrors).toEqual({ [field]: 'invalid' });
});

test('an accepted meaning translates the word and is searchable', async () => {
  await decideCorrection(await suggestMeaning('勉強机', 'bàn học'), 'accept').expect(200);

  expect(await searchUncached(database, 'ban hoc')).toMatchObject([
    { word: '勉強机', meaningsVi: ['bàn học'], untranslated: false },
  ]);
});

test('the replaced meaning is no longer searchable', async () => {
  await decideCorrection(await suggestMeaning('猫', 'miu'), 'accept');

  expect(await searchUncached(database, 'mèo')).toEqual([]);
});

test('a rejected meaning changes nothing', async () => {
  await decideCorrection(await suggestMeaning('猫', 'chó'), 'reject').expect(200);

  expect(await searchUncached(database, '猫')).toMatchObject([{ meaningsVi: ['mèo'] }]);
  expect(await listPending()).toEqual([]);
});

test('a decision can be repeated but not reversed', async () => {
  const correction = await suggestMeaning('猫', 'miu');
  await decideCorrection(correction, 'accept');

  await decideCorrection(correction, 'accept').expect(200);
  await decideCorrection(correction, 'reject').expect(409);
});

test('an accepted meaning follows its sense through a re-import that renumbers it', async () => {
  const correction = await suggestMeaning('勉強', 'siêng năng', 2);
  await decideCorrection(correction, 'accept');
  const edictLines = EDICT_LINES.map((line) =>
    line.replace('(2) diligence', '(2) discount/(n,vs) (3) diligence'),
  );

  await importDictionary(database, { paths: writeSources({ edictLines }) });

  const { senses } = (await guest.get(`/dictionary/entries/${correction.entry.id}`)).body;
  expect(senses.map(({ meanings }) => meanings[0])).toEqual(['học tập', 'discount', 'siêng năng']);
  expect(await searchUncached(database, 'siêng năng')).toMatchObject([{ word: '勉強' }]);
});

test("deleting the account withdraws the member's pending suggestions", async () => {
  await suggestMeaning('猫', 'miu');

  await author.api.delete('/me').expect(204);

  expect(await listPending()).toEqual([]);
});

test('a decision notifies the author', async () => {
  const correction = await suggestMeaning('猫', 'miu');

  await decideCorrection(correction, 'accept');

  expect((await author.api.get('/me/notifications')).body.items).toMatchObject([
    { event: 'correction_accepted', target: { targetId: correction.id, title: '猫' } },
  ]);
});

test("a decision's notification has the corrected word as its parent", async () => {
  const correction = await suggestMeaning('猫', 'miu');

  await decideCorrection(correction, 'reject');

  const [{ target }] = (await author.api.get('/me/notifications')).body.items;
  expect(target.parent).toEqual({ type: 'word', id: correction.entry.id });
});

test('a decision is in the action log', async () => {
  await decideCorrection(await suggestMeaning('猫', 'miu'), 'reject');

  const [action] = (await moderator.api.get('/moderation/actions')).body.items;
  expect(action).toMatchObject({ action: 'reject', target: { title: '猫', excerpt: 'miu' } });
});

test('a correction is readable by its author but not by another member', async () => {
  const path = `/dictionary/corrections/${(await suggestMeaning('猫', 'miu')).id}`;

  await author.api.get(path).expect(200);
  await (await createMember()).api.get(path).expect(404);
});
