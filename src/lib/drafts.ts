import { z } from 'zod';
import type { KeyValueStorage } from '../device/DeviceServices';
import { formImageSchema } from './formImages';
import { readJson, removeKeysWithPrefix, writeJson } from './storedJson';

const DRAFT_PREFIX = 'draft:';
const OWNER_KEY = 'draftOwnerId';

export interface Draft<Values> {
  values: Values;
  /** Set by the first submit of these values, so that a retry stores one row. */
  idempotencyKey: string | null;
}

/** Field name to the schema of its value when that is not null. */
export type FieldSchemas = Partial<Record<string, z.ZodType>>;

/** What a form needs of a city, province or prefecture. */
export const areaSchema = z.object({ id: z.string(), nameVi: z.string(), nameJa: z.string() });

const draftSchema = z.object({
  values: z.record(z.string(), z.unknown()),
  idempotencyKey: z.string().nullable().catch(null),
});
const imageListSchema = z.array(formImageSchema);

function isValidValue(value: unknown, initialValue: unknown, nullableSchema?: z.ZodType): boolean {
  if (nullableSchema) return value === null || nullableSchema.safeParse(value).success;
  if (Array.isArray(initialValue)) return imageListSchema.safeParse(value).success;
  return typeof value === typeof initialValue;
}

/** The draft as it is stored, with values of any type. */
export function readStoredDraft(storage: KeyValueStorage, key: string) {
  return draftSchema.safeParse(readJson(storage, DRAFT_PREFIX + key)).data;
}

/** A field that the stored draft lacks, or holds with another type, takes its initial value. */
export function readDraft<Values extends object>(
  storage: KeyValueStorage,
  key: string,
  initialValues: Values,
  nullableFields: FieldSchemas = {},
): Draft<Values> | undefined {
  const draft = readStoredDraft(storage, key);
  if (!draft) return undefined;
  const intactFields = Object.entries(draft.values).filter(([name, value]) =>
    isValidValue(value, initialValues[name as keyof Values], nullableFields[name]),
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
