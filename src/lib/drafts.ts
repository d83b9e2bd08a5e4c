import { z } from 'zod';
import type { KeyValueStorage } from '../device/DeviceServices';
import { readJson, removeKeysWithPrefix, writeJson } from './storedJson';

const DRAFT_PREFIX = 'draft:';
const OWNER_KEY = 'draftOwnerId';

export interface Draft<Values> {
  values: Values;
  /** Set by the first submit of these values, so that a retry stores one row. */
  idempotencyKey: string | null;
}

const draftSchema = z.object({
  values: z.record(z.string(), z.unknown()),
  idempotencyKey: z.string().nullable(),
});
const listSchema = z.array(z.union([z.string(), z.object({})]));

/** A choice is null while nothing is selected, so null on either side says nothing about the type. */
function hasSameType(value: unknown, initialValue: unknown): boolean {
  if (Array.isArray(initialValue)) return listSchema.safeParse(value).success;
  if (initialValue === '') return typeof value === 'string';
  return value === null || initialValue === null || typeof value === typeof initialValue;
}

/** A field that the stored draft lacks, or holds with another type, takes its initial value. */
export function readDraft<Values extends object>(
  storage: KeyValueStorage,
  key: string,
  initialValues: Values,
): Draft<Values> | undefined {
  const { data: draft } = draftSchema.safeParse(readJson(storage, DRAFT_PREFIX + key));
  if (!draft) return undefined;
  const intactFields = Object.entries(draft.values).filter(([name, value]) =>
    hasSameType(value, initialValues[name as keyof Values] ?? null),
  );
  return { ...draft, values: { ...initialValues, ...Object.fromEntries(intactFields) } };
}

export function writeDraft(storage: KeyValueStorage, key: string, draft: Draft<object>): void {
  writeJson(storage, DRAFT_PREFIX + key, draft);
}

export function removeDraft(storage: KeyValueStorage, key: string): void {
  storage.remove(DRAFT_PREFIX + key);
}

export function clearDrafts(storage: KeyValueStorage): void {
  removeKeysWithPrefix(storage, DRAFT_PREFIX);
  storage.remove(OWNER_KEY);
}

/** Drafts outlive an expired session, but never pass to another account. */
export function assignDraftOwner(storage: KeyValueStorage, userId: string): void {
  const ownerId = storage.getString(OWNER_KEY);
  if (ownerId !== undefined && ownerId !== userId) clearDrafts(storage);
  storage.set(OWNER_KEY, userId);
}
