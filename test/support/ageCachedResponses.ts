import type { RenderedApp } from './interactions';

const TIMESTAMP = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** Moves every timestamp in the phone's cache back, as if `hourCount` hours had passed. */
export function ageCachedResponses({ services: { storage } }: RenderedApp, hourCount: number) {
  const ageTimestamp = (timestamp: string) =>
    new Date(Date.parse(timestamp) - hourCount * 3_600_000).toISOString();
  for (const key of storage.getAllKeys().filter((name) => name.startsWith('cache:'))) {
    storage.set(key, (storage.getString(key) ?? '').replace(TIMESTAMP, ageTimestamp));
  }
}
