import { Problem } from '../../platform/problem';

interface Named {
  id: string;
  name: string;
}

// Compared here, since PostgreSQL under the C locale cannot fold the case of Å, Ä and Ö.
const sameName = (one: string, other: string): boolean => one.toLowerCase() === other.toLowerCase();

export const distinctNames = (names: string[]): string[] =>
  names.filter((name, index) => names.findIndex((other) => sameName(name, other)) === index);

/** Call it with the chain locked. `ownId` is the one being renamed. */
export function requireFreeName(siblings: Named[], name: string, ownId?: string): void {
  const taken = siblings.find((sibling) => sibling.id !== ownId && sameName(sibling.name, name));
  if (taken) throw new Problem('name_taken', { name: taken.name });
}
