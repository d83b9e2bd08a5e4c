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
