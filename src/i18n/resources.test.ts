import { resources } from './resources';

function listTexts(node, path = ''): [string, string][] {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => listTexts(child, `${path}.${key}`));
}

const listPlaceholders = (language) =>
  Object.fromEntries(
    listTexts(resources[language]).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]),
  );

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholders('ja')).toStrictEqual(listPlaceholders('vi'));
});

it('has no empty text', () => {
  expect(listTexts(resources).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('has no key with a plural suffix, which Hermes cannot resolve', () => {
  expect(listTexts(resources).filter(([key]) => /_(one|other)$/.test(key))).toEqual([]);
});
