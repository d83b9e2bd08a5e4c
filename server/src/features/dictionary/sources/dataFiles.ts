import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The columns of the project's own files. A name is one file, or a directory of files. */
const DATA_SET_COLUMNS = {
  'supplement.tsv': ['word', 'reading', 'partOfSpeech', 'english', 'vietnamese'],
  meanings: ['word', 'reading', 'sense', 'english', 'vietnamese'],
  jlpt: ['word', 'reading', 'english'],
  examples: ['word', 'reading', 'sense', 'english', 'japanese', 'vietnamese'],
  topics: ['word', 'reading', 'english'],
  'kanji.tsv': ['character', 'hanViet', 'meaning'],
  'han-viet-words.tsv': ['word', 'reading', 'hanViet'],
} as const;

export type DataSetName = keyof typeof DATA_SET_COLUMNS;

export interface RowLocation {
  /** Relative to the data directory. */
  file: string;
  lineNumber: number;
}

export type DataRow<Name extends DataSetName> = RowLocation &
  Record<(typeof DATA_SET_COLUMNS)[Name][number], string>;

export type DataSets = { [Name in DataSetName]: DataRow<Name>[] };

export const DATA_SET_NAMES = Object.keys(DATA_SET_COLUMNS) as DataSetName[];

export const formatProblem = ({ file, lineNumber }: RowLocation, message: string) =>
  `${file}:${lineNumber}: ${message}`;

/** Returns the data set's files, relative to `dataDirectory`. */
export function listDataFiles(dataDirectory: string, name: DataSetName): string[] {
  if (!existsSync(path.join(dataDirectory, name))) return [];
  if (name.endsWith('.tsv')) return [name];
  return readdirSync(path.join(dataDirectory, name))
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .map((fileName) => `${name}/${fileName}`);
}

function readDataSet<Name extends DataSetName>(dataDirectory: string, name: Name): DataRow<Name>[] {
  const columns = DATA_SET_COLUMNS[name];
  return listDataFiles(dataDirectory, name).flatMap((file) => {
    const text = new TextDecoder().decode(readFileSync(path.join(dataDirectory, file)));
    const [header, ...lines] = text.replace(/[\r\n]+$/, '').split(/\r?\n/);
    if (header !== columns.join('\t')) {
      throw new Error(formatProblem({ file, lineNumber: 1 }, `expected ${columns.join(', ')}`));
    }
    return lines.map((line, index) => {
      const location = { file, lineNumber: index + 2 };
      const cells = line.split('\t');
      if (cells.length !== columns.length) {
        const message = `expected ${columns.length} columns, found ${cells.length}`;
        throw new Error(formatProblem(location, message));
      }
      const values = Object.fromEntries(columns.map((column, index) => [column, cells[index]]));
      return { ...location, ...values } as DataRow<Name>;
    });
  });
}

/** Throws, naming the file and line, when a file does not have its columns. */
export function readDataSets(dataDirectory: string): DataSets {
  return {
    'supplement.tsv': readDataSet(dataDirectory, 'supplement.tsv'),
    meanings: readDataSet(dataDirectory, 'meanings'),
    jlpt: readDataSet(dataDirectory, 'jlpt'),
    examples: readDataSet(dataDirectory, 'examples'),
    topics: readDataSet(dataDirectory, 'topics'),
    'kanji.tsv': readDataSet(dataDirectory, 'kanji.tsv'),
    'han-viet-words.tsv': readDataSet(dataDirectory, 'han-viet-words.tsv'),
  };
}
