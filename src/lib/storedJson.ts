import type { KeyValueStorage } from '../device/DeviceServices';

/** Returns undefined when `key` is missing or its value is not JSON. */
export function readJson(storage: KeyValueStorage, key: string): unknown {
  const json = storage.getString(key);
  if (json === undefined) return undefined;
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}

export function removeKeysWithPrefix(storage: KeyValueStorage, prefix: string): void {
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(prefix)) storage.remove(key);
  }
}
