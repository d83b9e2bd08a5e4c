import { parseArgs } from 'node:util';
import { systemClock } from '../clock.js';
import { planForecastImport, storeForecasts } from '../features/weather/importForecasts.js';
import {
  conditionSchema,
  MAX_DAYS_AHEAD,
  type PlannedForecast,
} from '../features/weather/schemas.js';
import { CSV_OPTIONS, CSV_USAGE, printCounts, printPlan, readCommandInput } from './csvCommand.js';
import { runDatabaseCommand } from './runCommand.js';

const USAGE = `Usage: npm run weather:import -- ${CSV_USAGE}`;
const ISSUE_DESCRIPTIONS = {
  unknown_city: 'not an id or a name in data/cities/cities.csv',
  ambiguous_city: 'several cities have this name; write the id from data/cities/cities.csv',
  unknown_condition: `not one of ${conditionSchema.options.join(', ')}`,
  max_below_min: 'maxC is below minC; the columns may be swapped',
  invalid_temperature: 'not a temperature from -50 to 50 °C',
  invalid_percentage: 'not a whole percentage from 0 to 100',
  too_far_ahead: `the date is more than ${MAX_DAYS_AHEAD} days ahead`,
};

function formatForecast({ city, date, condition, minC, maxC, rainChance }: PlannedForecast) {
  const rain = rainChance === null ? '' : `, rain ${rainChance}%`;
  return `${city.id} ${date} ${condition}, ${minC} to ${maxC} °C${rain}`;
}

await runDatabaseCommand(async (database) => {
  const commandLine = parseArgs({ allowPositionals: true, options: CSV_OPTIONS });
  const isApplied = commandLine.values.apply;
  const input = await readCommandInput(commandLine, USAGE);

  const plan = await planForecastImport(database, input, systemClock.now());
  printPlan(plan, formatForecast, ISSUE_DESCRIPTIONS);
  if (isApplied) await storeForecasts(database, plan.rows);
  printCounts(plan.rows, isApplied);
});
