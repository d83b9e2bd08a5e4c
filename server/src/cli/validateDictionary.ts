import { parseArgs } from 'node:util';
import { buildDictionary } from '../features/dictionary/import/buildDictionary.js';
import {
  countDictionary,
  validateDictionary,
} from '../features/dictionary/import/validateDictionary.js';
import { BUNDLED_SOURCE_PATHS } from '../features/dictionary/sources/sourcePaths.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const { values: paths } = parseArgs({ options: { edict: { type: 'string' } } });
  const dictionary = buildDictionary({ ...BUNDLED_SOURCE_PATHS, ...paths });
  const problems = validateDictionary(dictionary);
  for (const problem of problems) console.log(problem);
  console.table(countDictionary(dictionary));
  if (problems.length > 0) throw new Error(`The dictionary data has ${problems.length} problems`);
});
