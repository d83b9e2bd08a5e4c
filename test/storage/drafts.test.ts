import { assignDraftOwner, readDraft, writeDraft } from '../../src/lib/drafts';
import { createMemoryStorage } from '../support/createTestServices';

function createStorageWithDraft() {
  const storage = createMemoryStorage();
  assignDraftOwner(storage, 'first-user');
  writeDraft(storage, 'thread:new', { values: { title: 'Xin chào' }, idempotencyKey: null });
  return storage;
}

it('keeps a draft when its owner signs in again', () => {
  const storage = createStorageWithDraft();
  assignDraftOwner(storage, 'first-user');
  expect(readDraft(storage, 'thread:new', { title: '' })?.values).toEqual({ title: 'Xin chào' });
});

it('removes a draft when another account signs in', () => {
  const storage = createStorageWithDraft();
  assignDraftOwner(storage, 'second-user');
  expect(readDraft(storage, 'thread:new', { title: '' })).toBeUndefined();
});

it('gives a field that the draft lacks its initial value', () => {
  const draft = readDraft(createStorageWithDraft(), 'thread:new', { title: '', topic: 'life' });
  expect(draft?.values).toEqual({ title: 'Xin chào', topic: 'life' });
});

function readStoredValues(values, initialValues) {
  const storage = createMemoryStorage();
  writeDraft(storage, 'job:new', { values, idempotencyKey: null });
  return readDraft(storage, 'job:new', initialValues)?.values;
}

it('keeps the intact fields of a draft whose other fields have the wrong type', () => {
  const values = { title: 'Phụ bếp', body: 7, images: [null] };
  expect(readStoredValues(values, { title: '', body: '', images: [] })).toEqual({
    title: 'Phụ bếp',
    body: '',
    images: [],
  });
});

it('keeps a choice that was cleared, and one that was made', () => {
  const values = { level: null, city: { id: 'jp-tokyo' } };
  expect(readStoredValues(values, { level: 'N3', city: null })).toEqual(values);
});
