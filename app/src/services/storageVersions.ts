/** One user's values on the device, as JSON by key. */
export type StoredValues = Record<'cache' | 'kept', Map<string, string>>;

/** For resources whose data has changed shape. They are fetched again. */
const dropCached =
  (...names: string[]) =>
  ({ cache }: StoredValues): void => {
    for (const key of cache.keys())
      if (names.some((name) => key.startsWith(`${name}:`))) cache.delete(key);
  };

/**
 * Each takes the stored values to the next version. Unsynced work is converted and never dropped.
 * A migration must be safe to repeat, since the app may be closed before the version is written.
 */
const migrations = [
  dropCached(
    'coaches',
    'pushPrefs',
    'openings',
    'myRequests',
    'attention',
    'distantSession',
    'notices',
  ),
  dropCached('channels', 'transcript', 'openSwap', 'openings'),
];

export const storageVersion = migrations.length + 1;

/** The first release stored no version, and counts as 1. */
export function migrateStorage(values: StoredValues, from = 1): void {
  // After a rollback, this release may not understand what a later one cached.
  if (from > storageVersion) values.cache.clear();
  for (const migrate of migrations.slice(from - 1)) migrate(values);
}
