import {
  clearOutdatedResponses,
  MAX_CACHED_RESPONSES,
  readCachedResponse,
  writeCachedResponse,
} from '../../src/lib/responseCache';
import { createMemoryStorage } from '../support/createTestServices';

it('evicts the oldest response beyond the limit', () => {
  const storage = createMemoryStorage();
  for (let index = 0; index <= MAX_CACHED_RESPONSES; index++) {
    writeCachedResponse(storage, `list-${index}`, index);
  }
  expect(readCachedResponse(storage, 'list-0')).toBeUndefined();
  expect(readCachedResponse(storage, 'list-1')).toBe(1);
});

it('drops the responses of another release', () => {
  const storage = createMemoryStorage();
  clearOutdatedResponses(storage, '1.0.0');
  writeCachedResponse(storage, 'list', []);
  clearOutdatedResponses(storage, '1.1.0');
  expect(readCachedResponse(storage, 'list')).toBeUndefined();
});
