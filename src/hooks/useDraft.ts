import { useRef, useState } from 'react';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { readDraft, removeDraft, writeDraft, type Draft, type FieldSchemas } from '../lib/drafts';

/** Form values that are stored on each change. Without `key` they live only in memory. */
export function useDraft<Values extends object>(
  key: string | undefined,
  initialValues: Values,
  nullableFields?: FieldSchemas,
) {
  const { storage } = useDeviceServices();
  const emptyDraft: Draft<Values> = { values: initialValues, idempotencyKey: null };
  const [restoredDraft, setRestoredDraft] = useState(() =>
    key ? readDraft(storage, key, initialValues, nullableFields) : undefined,
  );
  const [draft, setDraft] = useState(restoredDraft ?? emptyDraft);
  // Uploads and submits finish after later renders, and must build on the latest draft.
  const latestDraft = useRef(draft);

  function replaceDraft(nextDraft: Draft<Values>) {
    latestDraft.current = nextDraft;
    setDraft(nextDraft);
    if (!key) return;
    const isUnchanged = JSON.stringify(nextDraft) === JSON.stringify(emptyDraft);
    if (isUnchanged) removeDraft(storage, key);
    else writeDraft(storage, key, nextDraft);
  }

  function discardDraft() {
    replaceDraft(emptyDraft);
    setRestoredDraft(undefined);
  }

  return {
    values: draft.values,
    isRestored: restoredDraft !== undefined,
    getDraft: () => latestDraft.current,
    replaceDraft,
    discardDraft,
  };
}
