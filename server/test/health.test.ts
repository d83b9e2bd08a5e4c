import { expect, test } from 'vitest';
import { runTransaction } from '../src/database/transaction.js';
import { startTestServer } from './support/testServer.js';

const { guest, database } = await startTestServer();

test('reports a healthy server', async () => {
  await guest.get('/health').expect(200, { status: 'ok' });
});

test('answers an unknown route in the error format', async () => {
  await guest
    .get('/unknown')
    .expect(404, { code: 'not_found', message: 'No such route', fieldErrors: {} });
});

test('recovers after PostgreSQL drops every connection, including one in a transaction', async () => {
  await Promise.all([guest.get('/health'), guest.get('/health'), guest.get('/health')]);

  const transaction = runTransaction(database, (client) =>
    client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user
       ORDER BY pid = pg_backend_pid()`,
    ),
  );

  await expect(transaction).rejects.toThrow();
  await expect.poll(async () => (await guest.get('/health')).status, { timeout: 10_000 }).toBe(200);
});
