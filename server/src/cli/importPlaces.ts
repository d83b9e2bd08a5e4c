import { parseArgs } from 'node:util';
import { assertNoCsvIssues } from '../csv/csvIssues.js';
import { readCsvInput } from '../csv/readCsvInput.js';
import { countrySchema } from '../features/cities/schemas.js';
import {
  parsePlaceCsv,
  resolveCategory,
  resolveCountry,
} from '../features/places/import/parsePlaceCsv.js';
import { storePlaces } from '../features/places/import/storePlaces.js';
import { placeCategorySchema } from '../features/places/schemas.js';
import { printConclusion } from './csvCommand.js';
import { runDatabaseCommand } from './runCommand.js';

const PREVIEW_ROW_COUNT = 10;
const USAGE = `Usage: npm run places:import -- <file or -> [--category <category>] [--country VN|JP] [--apply]
Required columns: name, address, lat, lng, and category and country unless given as options
Optional columns: reading, phone, website, licenceNumber, closed
Categories: ${placeCategorySchema.options.join(', ')}`;
const ISSUE_DESCRIPTIONS = {
  outside_country: 'the position is outside the country; check that lat and lng are not swapped',
  conflicting_place: 'an earlier row has the same name and position with other values',
  missing_column: 'the header row lacks this column (run without arguments to list the columns)',
};

await runDatabaseCommand(async (database) => {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      category: { type: 'string' },
      country: { type: 'string' },
      apply: { type: 'boolean' },
    },
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);
  if (!placeCategorySchema.optional().safeParse(resolveCategory(options.category)).success) {
    throw new Error(`Unknown --category "${options.category}"\n${USAGE}`);
  }
  if (!countrySchema.optional().safeParse(resolveCountry(options.country)).success) {
    throw new Error(`Unknown --country "${options.country}"\n${USAGE}`);
  }

  const { places, closedCount, issues } = parsePlaceCsv(await readCsvInput(path), options);
  assertNoCsvIssues(issues, ISSUE_DESCRIPTIONS);
  const isPreview = !options.apply;
  const { addedCount, updatedCount } = await storePlaces(database, places, { isPreview });

  if (isPreview) console.table([...places.values()].slice(0, PREVIEW_ROW_COUNT));
  const unchangedCount = places.size - addedCount - updatedCount;
  console.log(
    `${addedCount} new, ${updatedCount} updated, ${unchangedCount} unchanged, ${closedCount} skipped as closed`,
  );
  printConclusion(!isPreview);
});
