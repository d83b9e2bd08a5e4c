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

/** Fields that the stored draft lacks, such as those of a later release, take their initial value. */
export function readDraft<Values extends object>(
  storage: KeyValueStorage,
  key: string,
  initialValues: Values,
): Draft<Values> | undefined {
  const { data: draft } = draftSchema.safeParse(readJson(storage, DRAFT_PREFIX + key));
  return draft && { ...draft, values: { ...initialValues, ...draft.values } };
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
