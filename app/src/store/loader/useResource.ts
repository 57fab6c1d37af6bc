import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useSyncExternalStore } from 'react';
import type { CacheEntry, QueryResult } from './entry';
import type { Resource } from './resource';

/** A null key means "not yet": nothing is read or fetched. */
type KeyArgument<Key> = [Key] extends [void] ? [key?: null] : [key: NoInfer<Key> | null];

const waiting: QueryResult<never> = {
  data: undefined,
  error: undefined,
  refresh: async () => undefined,
};
const neverChanges = (): (() => void) => () => undefined;

const entryOf = <Data, Key>(
  resource: Resource<Data, Key>,
  key: unknown,
): CacheEntry<Data> | undefined => (key === null ? undefined : resource.entry(key as Key));

const useQueryResult = <Data>(entry: CacheEntry<Data> | undefined): QueryResult<Data> =>
  useSyncExternalStore(entry?.subscribe ?? neverChanges, () => entry?.query ?? waiting);

function useWatched<Data>(entry: CacheEntry<Data> | undefined): void {
  const screen = useContext(NavigationContext);
  useEffect(() => entry?.watch(), [entry]);
  useEffect(() => screen?.addListener('focus', () => entry?.refetchOnFocus()), [screen, entry]);
}

/** Gives what is cached at once, and keeps it fresh for as long as the component is mounted. */
export function useResource<Data, Key>(
  resource: Resource<Data, Key>,
  ...[key]: KeyArgument<Key>
): QueryResult<Data> {
  const entry = entryOf(resource, key);
  useWatched(entry);
  return useQueryResult(entry);
}

/** Keeps fresh what the component may show next, without drawing it again for the answer. */
export function usePrefetch<Data, Key>(
  resource: Resource<Data, Key>,
  ...[key]: KeyArgument<Key>
): void {
  useWatched(entryOf(resource, key));
}

/** Follows what is held without fetching it, for rows that read what something else keeps fresh. */
export function useHeld<Data, Key>(
  resource: Resource<Data, Key>,
  ...[key]: KeyArgument<Key>
): Data | undefined {
  return useQueryResult(entryOf(resource, key)).data;
}
