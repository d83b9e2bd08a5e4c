import { isChangedRow, type CsvInput, type ImportPlan } from '../../csv/importPlan.js';
import type { Queryable } from '../../database/pool.js';
import { queryRows, runStatement } from '../../database/query.js';
import { ApiError } from '../../http/errors.js';
import { parseRatesCsv } from './parseRatesCsv.js';
import type { PlannedQuote, Quote } from './schemas.js';

const MAX_CHANGE_PERCENT = 20;
const MAX_NAMED_JUMP_COUNT = 10;

const INCOMING_QUOTES_SQL = `json_to_recordset($1)
  AS incoming (code text, at timestamptz, "buyVnd" numeric(14, 4), "sellVnd" numeric(14, 4))`;

/** Makes other writers wait, so that a plan holds until the transaction ends. Reads continue. */
export async function lockQuotes(transaction: Queryable): Promise<void> {
  await runStatement(transaction, 'LOCK TABLE rate_quotes IN SHARE ROW EXCLUSIVE MODE');
}

/**
 * Compares each quote with its neighbour: the one before it, stored or in `quotes`, or else the
 * first stored one from its time on. Jumps come first in the result.
 */
export function planQuotes(database: Queryable, quotes: Quote[]): Promise<PlannedQuote[]> {
  return queryRows<PlannedQuote>(
    database,
    `WITH q AS (
       SELECT code, at, "buyVnd" AS buy, "sellVnd" AS sell, lag(at) OVER series AS previous_at,
         lag("buyVnd") OVER series AS previous_buy, lag("sellVnd") OVER series AS previous_sell
       FROM ${INCOMING_QUOTES_SQL} WINDOW series AS (PARTITION BY code ORDER BY at)
     )
     SELECT q.code, q.at, q.buy::float8 AS "buyVnd", q.sell::float8 AS "sellVnd", outcome,
       CASE WHEN is_jump THEN json_build_object('buyVnd', neighbour.buy, 'sellVnd', neighbour.sell)
       END AS "jumpFrom"
     FROM q
     LEFT JOIN rate_quotes stored USING (code, at)
     LEFT JOIN LATERAL (
       SELECT buy, sell FROM (
         SELECT q.previous_buy, q.previous_sell, q.previous_at, false WHERE q.previous_at IS NOT NULL
         UNION ALL (SELECT buy_vnd, sell_vnd, at, true FROM rate_quotes
                    WHERE code = q.code AND at < q.at ORDER BY at DESC LIMIT 1)
         UNION ALL (SELECT buy_vnd, sell_vnd, at, true FROM rate_quotes
                    WHERE code = q.code AND at >= q.at ORDER BY at LIMIT 1)
       ) candidates (buy, sell, at, is_stored)
       ORDER BY at >= q.at, at DESC, is_stored LIMIT 1
     ) neighbour ON true,
     LATERAL (
       SELECT CASE WHEN stored.buy_vnd IS NULL THEN 'created'
         WHEN (stored.buy_vnd, stored.sell_vnd) = (q.buy, q.sell) THEN 'unchanged'
         ELSE 'updated' END AS outcome
     ) comparison,
     LATERAL (
       SELECT outcome <> 'unchanged' AND (abs(q.buy - neighbour.buy) * 100 > neighbour.buy * $2
         OR abs(q.sell - neighbour.sell) * 100 > neighbour.sell * $2) AS is_jump
     ) change
     ORDER BY is_jump IS NOT TRUE, q.at DESC, q.code`,
    [JSON.stringify(quotes), MAX_CHANGE_PERCENT],
  );
}

export async function planRateImport(
  database: Queryable,
  input: CsvInput,
  now: Date,
): Promise<ImportPlan<PlannedQuote>> {
  const { records, issues } = parseRatesCsv(input, now);
  const quotes = records.map(({ values }) => values);
  return { rows: await planQuotes(database, quotes), issues };
}

function assertNoJumps(rows: PlannedQuote[]): void {
  const jumps = rows.flatMap(({ code, buyVnd, sellVnd, jumpFrom }) =>
    jumpFrom ? `${code} from ${jumpFrom.buyVnd}/${jumpFrom.sellVnd} to ${buyVnd}/${sellVnd}` : [],
  );
  if (jumps.length === 0) return;
  throw new ApiError(
    409,
    'unconfirmed_jump',
    `Nothing was stored. A change of more than ${MAX_CHANGE_PERCENT}% is usually a misread ` +
      `separator: ${jumps.slice(0, MAX_NAMED_JUMP_COUNT).join('; ')}. ` +
      'If it is right, pass --confirm-jumps (isJumpConfirmed in the API).',
  );
}

/** A quote with a stored code and time corrects it. Any other joins the history at its time. */
export async function storeQuotes(
  transaction: Queryable,
  rows: PlannedQuote[],
  isJumpConfirmed: boolean,
): Promise<void> {
  if (!isJumpConfirmed) assertNoJumps(rows);
  await runStatement(
    transaction,
    `INSERT INTO rate_quotes (code, at, buy_vnd, sell_vnd) SELECT * FROM ${INCOMING_QUOTES_SQL}
     ON CONFLICT (code, at) DO UPDATE SET buy_vnd = excluded.buy_vnd, sell_vnd = excluded.sell_vnd`,
    [JSON.stringify(rows.filter(isChangedRow))],
  );
}
