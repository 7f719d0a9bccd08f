import { z } from 'zod';

import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { createCollectionStore } from './createCollectionStore';
import { Persistence } from './persistence';

function openCollection(storage) {
  const persistence = new Persistence(storage, () => undefined);
  return createCollectionStore(persistence, {
    name: 'items',
    version: 1,
    schema: z.object({ id: z.string() }),
  });
}

it('stores each item under its own key', async () => {
  const storage = new FakeStorage();
  const collection = openCollection(storage);

  await Promise.all([collection.put({ id: 'a' }), collection.put({ id: 'b' })]);

  expect([...storage.values.keys()]).toEqual(['items/a', 'items/b']);
});

it('loads the valid items beside a corrupt one', async () => {
  const storage = new FakeStorage(new Map([['items/a', 'corrupt']]));
  storage.values.set('items/b', '{"version":1,"data":{"id":"b"}}');
  const collection = openCollection(storage);

  await collection.load();

  expect(collection.getState().items).toEqual([{ id: 'b' }]);
});

it('keeps stored items when a write races start-up', async () => {
  const storage = new FakeStorage();
  await openCollection(storage).put({ id: 'a' });
  const collection = openCollection(storage);

  await collection.put({ id: 'b' });

  expect(collection.getState().items).toEqual([{ id: 'a' }, { id: 'b' }]);
});

it('does not list an item whose write failed', async () => {
  const storage = new FakeStorage();
  const collection = openCollection(storage);
  storage.failsWrites = true;

  await collection.put({ id: 'a' });

  expect(collection.getState().items).toEqual([]);
});
