import { parseArgs } from 'node:util';
import { systemClock } from '../clock.js';
import { runTransaction } from '../database/transaction.js';
import { lockQuotes, planRateImport, storeQuotes } from '../features/rates/importRates.js';
import { RATE_CODES, type PlannedQuote } from '../features/rates/schemas.js';
import { CSV_OPTIONS, CSV_USAGE, printCounts, printPlan, readCommandInput } from './csvCommand.js';
import { runDatabaseCommand } from './runCommand.js';

const USAGE = `Usage: npm run rates:import -- ${CSV_USAGE} [--confirm-jumps]`;
const ISSUE_DESCRIPTIONS = {
  unknown_rate_code: `not one of ${RATE_CODES.join(', ')}`,
  invalid_price: 'not a price from 0.01 to 9,999,999,999 VND',
  sell_below_buy: 'sellVnd is below buyVnd; the columns may be swapped',
  spread_too_wide: 'sellVnd is more than twice buyVnd; check the separators',
};

function formatQuote({ code, at, buyVnd, sellVnd, jumpFrom }: PlannedQuote): string {
  const jump = jumpFrom ? `, jumps from buy ${jumpFrom.buyVnd} sell ${jumpFrom.sellVnd}` : '';
  return `${code} ${at} buy ${buyVnd} sell ${sellVnd}${jump}`;
}

await runDatabaseCommand(async (database) => {
  const commandLine = parseArgs({
    allowPositionals: true,
    options: { ...CSV_OPTIONS, 'confirm-jumps': { type: 'boolean', default: false } },
  });
  const { apply: isApplied, 'confirm-jumps': isJumpConfirmed } = commandLine.values;
  const input = await readCommandInput(commandLine, USAGE);

  const rows = await runTransaction(database, async (transaction) => {
    await lockQuotes(transaction);
    const plan = await planRateImport(transaction, input, systemClock.now());
    printPlan(plan, formatQuote, ISSUE_DESCRIPTIONS);
    if (isApplied) await storeQuotes(transaction, plan.rows, isJumpConfirmed);
    return plan.rows;
  });
  printCounts(rows, isApplied);
});
