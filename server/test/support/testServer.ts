import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, afterEach, inject } from 'vitest';
import { createIsolatedServer, type IsolatedServerOptions } from '../../dev/isolatedServer.js';
import { createSession } from '../../src/http/sessions.js';

/** Follows the system time, plus an offset that a test can change. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(milliseconds: number) {
      offsetMs += milliseconds;
    },
    set(time: Date | string) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}

/**
 * Starts a server with its own database for one test file; await it at the top of the file.
 * The file's tests share the database, so each creates its own members. The clock is reset after
 * each test.
 */
export async function startTestServer(options: IsolatedServerOptions = {}) {
  const clock = createTestClock();
  const { url, inbox, context, stop } = await createIsolatedServer({
    templateUrl: inject('templateUrl'),
    ...options,
    dependencies: { clock, ...options.dependencies },
  });
  const { database } = context;
  afterEach(() => clock.set(new Date()));
  afterAll(stop);

  const createClient = (token: string) => supertest.agent(url).auth(token, { type: 'bearer' });

  /** Returns a signed-in account. `api` is a supertest agent that sends its token. */
  async function createMember({ displayName = 'Lan', role = 'member', banned = false } = {}) {
    const email = `${randomUUID()}@example.com`;
    const { rows } = await database.query(
      'INSERT INTO users (email, display_name, role, banned) VALUES ($1, $2, $3, $4) RETURNING id',
      [email, displayName, role, banned],
    );
    const id: string = rows[0].id;
    const token = await createSession(database, id, clock.now());
    return { id, email, token, api: createClient(token) };
  }

  const guest = supertest.agent(url);
  return { url, inbox, context, database, clock, guest, createClient, createMember };
}
