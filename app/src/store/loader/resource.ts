import { capacity } from '@/config/capacity';
import { onBackOnline } from '@/services/connectivity';
import { onForeground } from '@/services/foreground';
import { onServerEvent } from '@/services/socket';
import { cache } from '@/services/userStorage';
import { onAccessChange, onUserChange, whileSignedIn } from '../lifecycle';
import { CacheEntry } from './entry';

interface Definition<Data, Key> {
  /** Unique in the app. When the data changes shape, add a migration in `storageVersions`. */
  name: string;
  /** `previous` is what is held now, for a resource that fetches only what is new. */
  load: (key: Key, previous: NoInfer<Data> | undefined) => Promise<Data>;
  /** False for what is of no use offline, such as searches and previews. */
  stored?: boolean;
  /** The server's events tell of every change, so a return to its screen fetches nothing. */
  live?: boolean;
  /** What to store of data that can grow without bound. */
  storedPart?: (data: NoInfer<Data>) => NoInfer<Data>;
}

/** Server data by key. A key is any JSON value, or nothing where there is only one. */
export interface Resource<Data, Key = void> {
  peek: (key: Key) => Data | undefined;
  set: (data: Data, key: Key) => void;
  /**
   * Changes what is held, if anything is. The change is made again on the answer of a request
   * that was in flight, so it must be safe to make twice: replace by id, and do not append.
   */
  patch: (change: (data: Data) => Data, key: Key) => void;
  /** Fetches again whatever is on screen, of all keys or of those that pass the test. */
  invalidate: (test?: (key: Key) => boolean) => void;
  /** Fetches now, on screen or not. It never rejects. */
  refresh: (key: Key) => Promise<void>;
  /** Keeps a key fresh without a screen, until the returned function is called. */
  watch: (key: Key) => () => void;
  /** For the loader's own hooks. */
  entry: (key: Key) => CacheEntry<Data>;
}

const sortFields = (_: string, value: unknown): unknown =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

export const cacheKeyOf = (name: string, key?: unknown): string =>
  `${name}:${JSON.stringify(key, sortFields) ?? ''}`;

export function defineResource<Data, Key = void>({
  name,
  load,
  stored = true,
  live = false,
  storedPart,
}: Definition<Data, Key>): Resource<Data, Key> {
  const prefix = cacheKeyOf(name);
  const entries = new Map<string, CacheEntry<Data>>();
  const keyOf = (id: string): Key =>
    (id === prefix ? undefined : JSON.parse(id.slice(prefix.length))) as Key;

  function entry(key: Key): CacheEntry<Data> {
    const id = cacheKeyOf(name, key);
    let found = entries.get(id);
    if (!found) {
      const idle = [...entries].filter(([, held]) => held.idle);
      idle.slice(0, -capacity.idleKeys).forEach(([oldest]) => entries.delete(oldest));
      found = new CacheEntry<Data>(
        async (previous) => load(key, previous),
        live,
        stored ? id : undefined,
        storedPart,
      );
      entries.set(id, found);
    }
    return found;
  }

  const invalidate: Resource<Data, Key>['invalidate'] = (test) =>
    entries.forEach((held, id) => (!test || test(keyOf(id))) && held.invalidate());

  cache.pin((id) => entries.get(id)?.watched ?? false);
  onUserChange(() => entries.forEach((held) => held.reset()));
  onServerEvent('ready', () => invalidate());
  onBackOnline(() => entries.forEach((held) => held.resume()));
  whileSignedIn(() => onForeground(() => invalidate()));
  onAccessChange(() => {
    cache.keys(prefix).forEach((id) => entries.get(id)?.watched || cache.remove(id));
    entries.forEach((held) => (held.watched ? held.invalidate() : held.reset()));
  });

  return {
    entry,
    invalidate,
    peek: (key) => entry(key).query.data,
    set: (data, key) => entry(key).change(() => data),
    patch: (change, key) => entry(key).change((data) => (data === undefined ? data : change(data))),
    refresh: (key) => entry(key).refresh(),
    watch: (key) => entry(key).watch(),
  };
}
