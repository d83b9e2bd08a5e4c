import {
  addRecentLookup,
  getEntryKey,
  readOfflineEntry,
  readRecentLookups,
} from '../../src/api/dictionaryStorage';
import { createMemoryStorage, createTestServices } from '../support/createTestServices';

const item = { id: 'a', word: '水', reading: 'みず', meaningsVi: [], match: { type: 'exact' } };

function recordQueries(queries: string[]) {
  const storage = createMemoryStorage();
  for (const query of queries) {
    addRecentLookup(storage, { query, direction: 'ja-vi', items: [item] });
  }
  return readRecentLookups(storage).map(({ query }) => query);
}

it('keeps the last 20 lookups, the newest first', () => {
  const queries = Array.from({ length: 22 }, (_, index) => `query ${index}`);
  expect(recordQueries(queries)).toEqual(queries.slice(2).reverse());
});

it('moves a repeated lookup to the top', () => {
  expect(recordQueries(['水', '火', '水'])).toEqual(['水', '火']);
});

it('reads a corrupt history as empty', () => {
  expect(readRecentLookups(createMemoryStorage({ recentLookups: '[{"query":1}]' }))).toEqual([]);
});

it('keeps the intact lookups beside a corrupt one', () => {
  const lookup = { query: '水', direction: 'ja-vi', items: [item] };
  const storage = createMemoryStorage({ recentLookups: JSON.stringify([{ query: 1 }, lookup]) });
  expect(readRecentLookups(storage)).toEqual([lookup]);
});

it('removes a corrupt offline entry, so that it is downloaded again', () => {
  const services = createTestServices();
  services.storage.set(getEntryKey(services, 'a'), '{"id":"a"}');
  expect(readOfflineEntry(services, 'a')).toBeUndefined();
  expect(services.storage.getAllKeys()).toEqual([]);
});
