import type { StoreApi, UseBoundStore } from 'zustand';
import { kept } from '@/services/userStorage';
import { withItem, withoutId } from '@/utils/lists';
import { createUserStore } from './lifecycle';

interface KeptList<Item> {
  useItems: UseBoundStore<StoreApi<Item[]>>;
  /** It is in the list at once. Rejects if the device could not store it. */
  put: (item: Item) => Promise<void>;
  drop: (id: string) => void;
}

/** Unsynced work, stored one item a key and the same in every browser tab. */
export function createKeptList<Item extends { id: string }>(
  prefix: string,
  order: (a: Item, b: Item) => number = () => 0,
): KeptList<Item> {
  const stored = (): Item[] => kept.readAll<Item>(prefix).sort(order);
  const useItems = createUserStore(stored);
  kept.onChangeInOtherTab((key) => key.startsWith(prefix) && useItems.setState(stored(), true));

  return {
    useItems,
    put(item) {
      useItems.setState((items) => withItem(items, item), true);
      return kept.write(prefix + item.id, item);
    },
    drop(id) {
      useItems.setState((items) => withoutId(items, id), true);
      kept.remove(prefix + id).catch(console.warn);
    },
  };
}
