import type { ReactNode } from 'react';
import { collator } from '@/utils/lists';

type SortValue = string | number | null;

export interface Column<Item> {
  key: string;
  title: string;
  /** For screen readers only. */
  hideTitle?: boolean;
  /** Its share of the width. The default is 1. */
  share?: number;
  /** A string or a number is set as plain text. */
  render: (item: Item) => ReactNode;
  /** Makes the column sortable. Null comes last either way. */
  sortBy?: (item: Item) => SortValue;
  /** The first press sorts from the largest. */
  descendingFirst?: boolean;
  /** The table has a total row if any column has this. */
  total?: ReactNode;
}

export interface SortOrder {
  key: string;
  descending: boolean;
}

/** Equal rows keep the order that they came in. */
export function sortRows<Item>(
  rows: readonly Item[],
  sortBy: (item: Item) => SortValue,
  descending: boolean,
): Item[] {
  const sign = descending ? -1 : 1;

  return rows
    .map((item) => ({ item, value: sortBy(item) }))
    .sort(({ value: a }, { value: b }) => {
      if (a === null || b === null) return Number(a === null) - Number(b === null);
      return sign * (typeof a === 'number' ? a - Number(b) : collator.compare(a, String(b)));
    })
    .map(({ item }) => item);
}
