import { withItem } from '@/utils/lists';
import { defineResource, type Resource } from './resource';

export interface Pages<Item> {
  items: Item[];
  more: boolean;
}

interface Definition<Item, Key> {
  name: string;
  /** Only the first page is ever stored. */
  stored?: boolean;
  pageSize: number;
  /** Without `last`, fetches the first page. */
  loadPage: (key: Key, last: Item | undefined) => Promise<Item[]>;
}

/** A list that the server gives a page at a time. */
export function definePages<Item extends { id: string }, Key = void>({
  pageSize,
  loadPage,
  ...definition
}: Definition<Item, Key>): Resource<Pages<Item>, Key> & { loadMore: (key: Key) => Promise<void> } {
  const withPage = (items: Item[], page: Item[]): Pages<Item> => ({
    items: page.reduce(withItem, items),
    more: page.length === pageSize,
  });

  const resource = defineResource<Pages<Item>, Key>({
    ...definition,
    // As far down as the reader has come, so that a refresh never moves the list.
    async load(key, previous) {
      let pages = withPage([], await loadPage(key, undefined));
      while (pages.more && pages.items.length < (previous?.items.length ?? 0)) {
        pages = withPage(pages.items, await loadPage(key, pages.items.at(-1)));
      }
      return pages;
    },
    storedPart: ({ items }) => withPage([], items.slice(0, pageSize)),
  });

  async function loadMore(key: Key): Promise<void> {
    const last = resource.peek(key)?.items.at(-1);
    const page = await loadPage(key, last);
    resource.patch((held) => {
      const end = held.items.findIndex(({ id }) => id === last?.id) + 1;
      return end ? withPage(held.items.slice(0, end), page) : held;
    }, key);
  }

  return { ...resource, loadMore };
}
