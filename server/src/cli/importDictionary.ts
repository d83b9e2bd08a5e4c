import { parseArgs } from 'node:util';
import { SECOND_MS } from '../clock.js';
import { importDictionary } from '../features/dictionary/importDictionary.js';
import { runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async (database) => {
  const { values: paths } = parseArgs({ options: { edict: { type: 'string' } } });
  const getElapsedTime = () => `${(performance.now() / SECOND_MS).toFixed(1)} s`;
  const result = await importDictionary(database, {
    paths,
    onProgress: (message) => console.log(`${message} (${getElapsedTime()})`),
  });
  if (result.status === 'unchanged') return console.log('The dictionary is up to date');

  for (const message of result.staleRows) console.warn(message);
  console.log(
    `Imported ${result.entryCount} entries in ${getElapsedTime()}; ` +
      `${result.staleRows.length} stale rows were left out`,
  );
});
