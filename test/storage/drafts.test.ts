import { z } from 'zod';
import { areaSchema, assignDraftOwner, readDraft, writeDraft } from '../../src/lib/drafts';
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

function readStoredValues(values, initialValues, nullableFields) {
  const storage = createMemoryStorage();
  writeDraft(storage, 'job:new', { values, idempotencyKey: null });
  return readDraft(storage, 'job:new', initialValues, nullableFields)?.values;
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
  const values = {
    level: null,
    city: { id: 'jp-tokyo', nameVi: 'Tokyo', nameJa: '東京', lat: 35.7 },
  };
  const nullableFields = { level: z.string(), city: areaSchema };
  expect(readStoredValues(values, { level: 'N3', city: null }, nullableFields)).toEqual(values);
});

it('replaces null in a text field of an edit form', () => {
  expect(readStoredValues({ title: null }, { title: 'Phụ bếp' })).toEqual({ title: 'Phụ bếp' });
});

it('replaces a nullable value that fails its schema', () => {
  const values = readStoredValues(
    { deadline: 'soon' },
    { deadline: null },
    { deadline: z.iso.date() },
  );
  expect(values).toEqual({ deadline: null });
});

it('keeps posted, uploaded and pending images', () => {
  const file = { uri: 'file:///photo.jpg', fileName: 'photo.jpg', type: 'image/jpeg' };
  const images = [
    { key: 'posted', file: null, url: 'https://example.com/1.jpg' },
    { key: 'uploaded', file, url: 'https://example.com/2.jpg' },
    { key: 'pending', file, url: null },
  ];
  expect(readStoredValues({ images }, { images: [] })).toEqual({ images });
});

it('keeps the values of a draft whose idempotency key is corrupt', () => {
  const storage = createMemoryStorage({
    'draft:reply': '{"values":{"body":"Chào"},"idempotencyKey":7}',
  });
  expect(readDraft(storage, 'reply', { body: '' })).toEqual({
    values: { body: 'Chào' },
    idempotencyKey: null,
  });
});
