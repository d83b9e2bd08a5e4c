import { describe, expect, test } from 'vitest';
import { storePlaces } from '../../src/features/places/import/storePlaces.js';
import { listAllItems } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { PLACE_INPUT } from './support.js';

const { guest, database } = await startTestServer();

/** More than the longest scan, so that a search also reads the index. */
const PLACE_COUNT = 2000;
const WORDS = {
  frequent: (index) => index % 10 < 2,
  rare: (index) => index % 200 >= 198,
  split: (index) => index < 4 || index >= PLACE_COUNT - 8,
};

// The name and the distance both grow with the index, and each two places share a position.
const places = Array.from({ length: PLACE_COUNT }, (_place, index) => ({
  ...PLACE_INPUT,
  name: `Chợ ${String(index).padStart(4, '0')}`,
  address: ['Hà Nội', ...Object.keys(WORDS).filter((word) => WORDS[word](index))].join(' '),
  lat: PLACE_INPUT.lat + Math.floor(index / 2) / 1000,
}));
await storePlaces(database, new Map(places.map((place) => [place.name, place])));

describe.each(Object.keys(WORDS))('a search for the word "%s"', (word) => {
  const expectedPlaces = places.filter((_place, index) => WORDS[word](index));
  const expectedNames = expectedPlaces.map(({ name }) => name);
  const nearestQuery = { q: word, limit: 7, lat: PLACE_INPUT.lat, lng: PLACE_INPUT.lng };

  test('pages every match by name', async () => {
    const items = await listAllItems(guest, '/places', { q: word, limit: 7 });
    expect(items.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('pages the matches nearest first', async () => {
    const items = await listAllItems(guest, '/places', nearestQuery);
    expect(items.map(({ lat }) => lat)).toEqual(expectedPlaces.map(({ lat }) => lat));
  });

  test('lists each match once when a page ends between equal distances', async () => {
    const items = await listAllItems(guest, '/places', nearestQuery);
    expect(items.map(({ name }) => name).sort()).toEqual(expectedNames);
  });
});
