import { z } from 'zod';

import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { createPersistedStore } from './createPersistedStore';
import { Persistence } from './persistence';

const STORED_TEXT = '{"version":1,"data":{"count":5,"label":"stored"}}';

function openStore(storage) {
  const problems = [];
  const persistence = new Persistence(storage, problem => problems.push(problem));
  const store = createPersistedStore(persistence, {
    key: 'counter',
    version: 1,
    schema: z.object({ count: z.number(), label: z.string() }),
    initialState: { count: 0, label: 'default' },
  });
  return { store, persistence, problems };
}

const createStorage = text => new FakeStorage(new Map([['counter', text]]));

it('does not write back erased state from an update made during the erasure', async () => {
  const storage = createStorage(STORED_TEXT);
  const { store, persistence } = openStore(storage);
  await store.load();

  await Promise.all([persistence.eraseAll(), store.update({ count: 6 })]);

  expect(storage.values.size).toBe(0);
});

it('reads back what it wrote', async () => {
  const storage = new FakeStorage();
  await openStore(storage).store.update({ count: 3 });

  const { store } = openStore(storage);
  await store.load();

  expect(store.getState()).toEqual({ count: 3, label: 'default' });
});

it('applies a write that races start-up on top of the stored value', async () => {
  const storage = createStorage(STORED_TEXT);

  await openStore(storage).store.update(({ count }) => ({ count: count + 1 }));

  expect(JSON.parse(storage.values.get('counter')).data).toEqual({ count: 6, label: 'stored' });
});

it.each([
  '{"version":1,"da',
  '{"version":1,"data":{"count":"five"}}',
  '{"version":2,"data":{"count":5,"label":"newer"}}',
  'null',
])('keeps the corrupt value %s under a backup key and reports it', async text => {
  const storage = createStorage(text);
  const { store, problems } = openStore(storage);

  await store.update({ count: 1 });

  expect([...storage.values]).toContainEqual([expect.stringMatching(/^backup:counter:/), text]);
  expect(problems).toEqual(['invalid']);
});

it('leaves a corrupt value under its key when its backup cannot be written', async () => {
  const storage = createStorage('corrupt');
  storage.failsWrites = true;

  await openStore(storage).store.update({ count: 1 });

  expect(storage.values.get('counter')).toBe('corrupt');
});

it('reports a failed write', async () => {
  const storage = new FakeStorage();
  const { store, problems } = openStore(storage);
  storage.failsWrites = true;

  expect(await store.update({ count: 1 })).toBe(false);
  expect(problems).toEqual(['writeFailed']);
});

it('does not overwrite a value that it could not read', async () => {
  const storage = createStorage(STORED_TEXT);
  storage.failsReads = true;

  await openStore(storage).store.update({ count: 1 });

  expect(storage.values.get('counter')).toBe(STORED_TEXT);
});

it('returns to its initial state when all data is erased', async () => {
  const { store, persistence } = openStore(createStorage(STORED_TEXT));
  await store.load();

  await persistence.eraseAll();

  expect(store.getState()).toEqual({ count: 0, label: 'default' });
});
