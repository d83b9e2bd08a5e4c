import { expect, test } from 'vitest';
import { buildDictionary } from '../../src/features/dictionary/import/buildDictionary.js';
import { validateDictionary } from '../../src/features/dictionary/import/validateDictionary.js';
import { BUNDLED_SOURCE_PATHS } from '../../src/features/dictionary/sources/sourcePaths.js';
import { MEANINGS_HEADER, writeSources } from './support.js';

const validateFiles = (files) => validateDictionary(buildDictionary(writeSources({ files })));
const createCatRow = (vietnamese: string) => `猫\tねこ\t1\tcat\t${vietnamese}`;

function validateExample(japanese: string) {
  const header = 'word\treading\tsense\tenglish\tjapanese\tvietnamese';
  return validateFiles({
    'examples/n5.tsv': [header, `食べる\tたべる\t1\tto eat\t${japanese}\tTôi đã ăn.`],
  });
}

test('finds no problem in the bundled data', { timeout: 180_000 }, () => {
  expect(validateDictionary(buildDictionary(BUNDLED_SOURCE_PATHS))).toEqual([]);
});

test.each([
  ['an unknown word', ['犬\tいぬ\t1\tdog\tchó'], 'stale'],
  ['an unknown sense number', ['猫\tねこ\t2\tcat\tmèo'], 'stale'],
  ['a duplicate', [createCatRow('mèo'), createCatRow('con mèo')], 'duplicate'],
  ['unsorted rows', [createCatRow('mèo'), '食べる\tたべる\t1\tto eat\tăn'], 'not sorted'],
  ['decomposed text', [createCatRow('mèo'.normalize('NFD'))], 'NFC'],
  ['the other tone style', [createCatRow('mèo khoẻ')], 'tone style'],
  ['an empty equivalent', [createCatRow('mèo; ; miu')], 'empty'],
  ['leftover English', [createCatRow('kind of mèo')], 'English'],
  ['an unclosed parenthesis', [createCatRow('mèo (nhà')], 'parentheses'],
])('reports %s', (_name, rows, message) => {
  expect(validateFiles({ 'meanings/all.tsv': [MEANINGS_HEADER, ...rows] })).toEqual([
    expect.stringContaining(message),
  ]);
});

test('reports a word with two JLPT levels', () => {
  const lines = ['word\treading\tenglish', '猫\tねこ\tcat'];

  expect(validateFiles({ 'jlpt/n4.tsv': lines, 'jlpt/n5.tsv': lines })).toEqual([
    'jlpt/n5.tsv:2: duplicate of jlpt/n4.tsv:2',
  ]);
});

test('accepts an example that inflects its word', () => {
  expect(validateExample('パンを{食べました}。')).toEqual([]);
});

test('reports an example that marks another word', () => {
  expect(validateExample('水を{飲みました}。')).toEqual([expect.stringContaining('not a form')]);
});
