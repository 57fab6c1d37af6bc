import type { StoreApi, UseBoundStore } from 'zustand';
import { kept } from '@/services/userStorage';
import { withItem, withoutId } from '@/utils/lists';
import { createUserStore } from './lifecycle';

interface Options<Item> {
  order?: (a: Item, b: Item) => number;
  /** The part of an item to store. */
  toStored?: (item: Item) => Item;
  fromStored?: (item: Item) => Item;
  /** False leaves each browser tab with the items that it found or made. */
  syncTabs?: boolean;
}

interface KeptList<Item> {
  useItems: UseBoundStore<StoreApi<Item[]>>;
  /** It is in the list at once. Rejects if the device could not store it. */
  put: (item: Item) => Promise<void>;
  drop: (id: string) => void;
}

/** Unsynced work, stored one item a key so that browser tabs do not overwrite each other. */
export function createKeptList<Item extends { id: string }>(
  prefix: string,
  {
    order = () => 0,
    toStored = (item) => item,
    fromStored = (item) => item,
    syncTabs = true,
  }: Options<Item> = {},
): KeptList<Item> {
  const readItems = (): Item[] => kept.readAll<Item>(prefix).map(fromStored).sort(order);
  const useItems = createUserStore(readItems);
  if (syncTabs)
    kept.onChangeInOtherTab(
      (key) => key.startsWith(prefix) && useItems.setState(readItems(), true),
    );

  return {
    useItems,
    async put(item) {
      useItems.setState((items) => withItem(items, item), true);
      await kept.write(prefix + item.id, toStored(item));
    },
    drop(id) {
      useItems.setState((items) => withoutId(items, id), true);
      kept.remove(prefix + id).catch(console.warn);
    },
  };
}
