import { createStore } from 'zustand';

import { createLoader } from './loader';
import type { Persistence, StoredFormat } from './persistence';
import type { ReadableStore } from './readableStore';

export type CollectionState<Item> = { items: Item[] };

export type CollectionStore<Item> = ReadableStore<CollectionState<Item>> & {
  /** Resolves to true when the stored items have been read, and to false when storage failed. */
  load(): Promise<boolean>;
  /** Adds or replaces an item. The state changes only after the write; false means that it failed. */
  put(item: Item): Promise<boolean>;
  remove(id: string): Promise<boolean>;
};

/** A zustand store with one key per item, `<name>/<id>`. The order of the items is unspecified. */
export function createCollectionStore<Item extends { id: string }>(
  persistence: Persistence,
  { name, ...format }: StoredFormat<Item> & { name: string },
): CollectionStore<Item> {
  const { getState, getInitialState, setState, subscribe } = createStore<CollectionState<Item>>(
    () => ({ items: [] }),
  );
  const keyPrefix = `${name}/`;
  const listItemsExcept = (id: string): Item[] => getState().items.filter(item => item.id !== id);

  const { load } = createLoader(async () => {
    const values = await persistence.readValues(await persistence.listKeys(keyPrefix), format);
    setState({ items: [...values.values()] });
  });

  async function put(item: Item): Promise<boolean> {
    const isStored =
      (await load()) && (await persistence.writeValues({ [keyPrefix + item.id]: item }, format));
    if (isStored) {
      setState({ items: [...listItemsExcept(item.id), item] });
    }
    return isStored;
  }

  async function remove(id: string): Promise<boolean> {
    const isRemoved = (await load()) && (await persistence.removeValues([keyPrefix + id]));
    if (isRemoved) {
      setState({ items: listItemsExcept(id) });
    }
    return isRemoved;
  }

  persistence.addEraseListener(() => setState({ items: [] }));
  load();
  return { getState, getInitialState, subscribe, load, put, remove };
}
