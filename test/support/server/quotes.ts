import { runSql } from './runSql';
import type { TestServer } from './startServer';

/** Replaces every stored quote with yen quotes of these ages and buying prices. */
export async function replaceYenQuotes(
  server: TestServer,
  quotes: [hoursAgo: number, buyVnd: number][],
) {
  await runSql(server, 'TRUNCATE rate_quotes');
  for (const quote of quotes) {
    await runSql(
      server,
      `INSERT INTO rate_quotes (code, at, buy_vnd, sell_vnd)
       VALUES ('JPY', now() - $1 * interval '1 hour', $2, 176.9)`,
      quote,
    );
  }
}
