import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { operations } from './support/openApi.js';
import { startTestServer } from './support/testServer.js';

/** Every other write must refuse guests and banned members. */
const WRITES_OPEN_TO_GUESTS = ['requestCode', 'verifyCode'];
const WRITES_OPEN_TO_BANNED_MEMBERS = ['signOut', 'deleteMe', 'blockMember', 'unblockMember'];

const { guest, createClient, createMember } = await startTestServer();
const member = await createMember();
const bannedMember = await createMember({ banned: true });
const bannedModerator = await createMember({ role: 'moderator', banned: true });

const isGuardedWrite = ({ method, id }) => method !== 'get' && !WRITES_OPEN_TO_GUESTS.includes(id);
const isPrivate = ({ path, access }) =>
  /^\/me(\/|$)/.test(path) || !['public', 'optionalViewer'].includes(access);
const isForModerators = ({ path, access }) =>
  path.startsWith('/moderation/') || access === 'moderator';

/** Access is checked before validation, so the request needs no valid input. */
async function sendRequest(api, { method, path }) {
  const { status, body } = await api[method](path.replace(/\{\w+\}/g, randomUUID()));
  return { status, code: body.code };
}

test('operation ids are unique', () => {
  expect(new Set(operations.map(({ id }) => id)).size).toBe(operations.length);
});

describe.each(operations.filter((operation) => isGuardedWrite(operation) || isPrivate(operation)))(
  '$method $path',
  (operation) => {
    test('refuses a guest and an unknown token', async () => {
      const refusal = { status: 401, code: 'unauthenticated' };
      expect(await sendRequest(guest, operation)).toEqual(refusal);
      expect(await sendRequest(createClient('unknown'), operation)).toEqual(refusal);
    });

    if (isGuardedWrite(operation) && !WRITES_OPEN_TO_BANNED_MEMBERS.includes(operation.id)) {
      test('refuses a banned member', async () => {
        const refusal = { status: 403, code: 'account_restricted' };
        expect(await sendRequest(bannedMember.api, operation)).toEqual(refusal);
      });
    }

    if (WRITES_OPEN_TO_BANNED_MEMBERS.includes(operation.id)) {
      test('admits a banned member', async () => {
        const { api } = await createMember({ banned: true });
        expect([204, 404]).toContain((await sendRequest(api, operation)).status);
      });
    }

    if (isForModerators(operation)) {
      test('refuses a member and a banned moderator', async () => {
        expect(await sendRequest(member.api, operation)).toEqual({
          status: 403,
          code: 'forbidden',
        });
        expect((await sendRequest(bannedModerator.api, operation)).status).toBe(403);
      });
    }
  },
);
