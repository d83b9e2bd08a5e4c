import path from 'node:path';
import { fileURLToPath } from 'node:url';

const DATA_DIRECTORY = fileURLToPath(new URL('../../../../data', import.meta.url));

const resolveSource = (fileName: string) => path.join(DATA_DIRECTORY, 'sources', fileName);

export const BUNDLED_SOURCE_PATHS = {
  /** Holds the project's own files: meanings, levels, examples and so on. */
  dataDirectory: DATA_DIRECTORY,
  edict: resolveSource('edict.gz'),
  kanjidic: resolveSource('kanjidic2.xml.gz'),
  frequencies: resolveSource('word-frequency-ja.tsv.gz'),
  strokes: resolveSource('kanjivg-strokes.json.gz'),
};

export type SourcePaths = typeof BUNDLED_SOURCE_PATHS;
