import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { assertNoCsvIssues } from '../src/csv/csvIssues.js';
import { parseCsv } from '../src/csv/parseCsv.js';
import { decodeCsv } from '../src/csv/readCsvInput.js';

const format = {
  columns: {
    name: { isRequired: true, aliases: ['Tên'] },
    note: {},
    itemCount: { isRequired: true },
  },
  rowSchema: z.object({
    name: z.string(),
    note: z.string().optional(),
    itemCount: z.coerce.number(),
  }),
};
const parseValues = (text: string) => parseCsv(text, format).records.map(({ values }) => values);

test.each(
  Object.entries({
    'a BOM': '\uFEFFname,itemCount\nPhở,2',
    semicolons: 'name;itemCount\r\nPhở;2\r\n',
    'tabs and an empty cell': 'name\tnote\titemCount\nPhở\t\t2',
    'a sep= line': 'sep=|\nname|itemCount\nPhở|2',
    'other header spellings': ' TÊN , Item count (pcs)\nPhở, "2"',
    'extra columns': 'id,itemCount,name,\n7,2,Phở,',
    'blank rows': '\nname,itemCount\n,\n\nPhở,2\n,,\n',
    'a title above the header': 'Menu, "new"; 2027\nname\n\nname;itemCount\nPhở;2',
    'a repeated header': 'name,itemCount\nPhở,2\nname,itemCount',
    'a literal NULL': 'name,note,itemCount\nPhở,NULL,2',
  }),
)('a file with %s reads like a clean one', (_name, text) => {
  expect(parseValues(text)).toEqual([{ name: 'Phở', itemCount: 2 }]);
});

test.each([
  ['', { code: 'no_rows' }],
  ['name,itemCount\n', { code: 'no_rows' }],
  ['name,note\nPhở,', { code: 'missing_column', row: 1, column: 'itemCount' }],
  ['name,tên,itemCount\na,b,1', { code: 'duplicate_column', row: 1, column: 'name' }],
  ['name,itemCount\na,1\n"b,2\nc,3', { code: 'malformed_csv', row: 3 }],
  ['name,itemCount\na,1,500', { code: 'extra_cells', row: 2, value: '500' }],
  ['name,itemCount\n,1', { code: 'required', row: 2, column: 'name' }],
  ['Menu\nname,itemCount\n\na,x', { code: 'invalid', row: 4, column: 'itemCount', value: 'x' }],
])('%j gives the issue %j', (text, issue) => {
  expect(parseCsv(text, format).issues).toMatchObject([issue]);
});

test('quoted text survives any delimiter', () => {
  const nameArbitrary = fc
    .string({ unit: fc.constantFrom(...'aở駅,;\t"\n ') })
    .map((text) => `x${text}x`);
  fc.assert(
    fc.property(nameArbitrary, fc.constantFrom(',', ';', '\t'), (name, delimiter) => {
      const text = `name${delimiter}itemCount\n"${name.replaceAll('"', '""')}"${delimiter}1`;
      expect(parseValues(text)).toEqual([{ name, itemCount: 1 }]);
    }),
    { seed: 1 },
  );
});

test('the command-line error names the row, column and value', () => {
  const { issues } = parseCsv('name,itemCount\na,x', format);
  expect(() => assertNoCsvIssues(issues)).toThrow('row 2, column itemCount, value "x"');
});

test('bytes that are not UTF-8 are rejected', () => {
  expect(() => decodeCsv(Uint8Array.of(0x90, 0x56, 0x8f, 0x68))).toThrow('not UTF-8');
});
