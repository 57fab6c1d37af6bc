// Swedish order in both languages: these are mostly Swedish names, where Å, Ä and Ö come last.
export const collator = new Intl.Collator('sv', { numeric: true });

export const sortedByName = <Item extends { name: string }>(items: readonly Item[]): Item[] =>
  [...items].sort((a, b) => collator.compare(a.name, b.name));

export const namesOf = (items: { name: string }[]): string =>
  items.map(({ name }) => name).join(', ');

/** Replaces the item that has the same id, or adds it last. */
export const withItem = <Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] =>
  items.some(({ id }) => id === item.id)
    ? items.map((held) => (held.id === item.id ? item : held))
    : [...items, item];

export const withoutId = <Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item[] => items.filter((item) => item.id !== id);
