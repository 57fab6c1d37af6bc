import AsyncStorage from '@react-native-async-storage/async-storage';
import { capacity } from '@/config/capacity';
import { createSignal } from '@/utils/signal';
import { onStoredInOtherTab } from './otherTabs';
import { migrateStorage, storageVersion, type StoredValues } from './storageVersions';

// The signed-in user's values are mirrored in memory as JSON, so that every read is synchronous.
type Part = keyof StoredValues;

let owner: string | undefined;
/** The cache is in order of use, oldest first. */
const mirror: StoredValues = { cache: new Map(), kept: new Map() };
let cacheSize = 0;
const pinRules: ((key: string) => boolean)[] = [];
const keptInOtherTab = createSignal<string>();
const versionKey = 'version';

const prefixOf = (part: Part, userId: string): string => `inhopp.${part}.${userId}.`;

const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

async function eraseUnder(prefix: string): Promise<void> {
  const keys = await keysUnder(prefix);
  if (keys.length) await AsyncStorage.multiRemove(keys);
}

async function readPart(part: Part, userId: string): Promise<Map<string, string>> {
  const prefix = prefixOf(part, userId);
  const keys = await keysUnder(prefix);
  const pairs = keys.length ? await AsyncStorage.multiGet(keys) : [];
  return new Map(pairs.flatMap(([key, json]) => (json ? [[key.slice(prefix.length), json]] : [])));
}

function read<Value>(part: Part, key: string): Value | undefined {
  const json = mirror[part].get(key);
  try {
    return json === undefined ? undefined : (JSON.parse(json) as Value);
  } catch {
    return undefined;
  }
}

const keysOf = (part: Part, prefix: string): string[] =>
  [...mirror[part].keys()].filter((key) => key.startsWith(prefix));

const readAll = <Value>(part: Part, prefix: string): Value[] =>
  keysOf(part, prefix).flatMap((key) => read<Value>(part, key) ?? []);

function evict(): void {
  if (cacheSize <= capacity.cacheCharacters) return;
  const oldestFirst = [...mirror.cache.keys()];
  const unpinned = oldestFirst.filter((key) => !pinRules.some((isPinned) => isPinned(key)));
  for (const key of [...unpinned, ...oldestFirst]) {
    if (cacheSize <= capacity.cacheCharacters) return;
    cache.remove(key);
  }
}

/** Copies of what the server holds. The least recently written go when room runs out. */
export const cache = {
  read: <Value>(key: string): Value | undefined => read('cache', key),
  readAll: <Value>(prefix: string): Value[] => readAll('cache', prefix),
  keys: (prefix: string): string[] => keysOf('cache', prefix),

  write(key: string, value: unknown): void {
    if (!owner) return;
    const json = JSON.stringify(value);
    if (json.length > capacity.valueCharacters) return cache.remove(key);
    const before = mirror.cache.get(key);
    mirror.cache.delete(key);
    mirror.cache.set(key, json);
    if (json === before) return;
    cacheSize += json.length - (before?.length ?? 0);
    evict();
    if (mirror.cache.has(key))
      AsyncStorage.setItem(prefixOf('cache', owner) + key, json).catch(console.warn);
  },

  remove(key: string): void {
    const json = mirror.cache.get(key);
    if (!owner || json === undefined) return;
    mirror.cache.delete(key);
    cacheSize -= json.length;
    AsyncStorage.removeItem(prefixOf('cache', owner) + key).catch(console.warn);
  },

  /** Pinned keys are evicted last. */
  pin(rule: (key: string) => boolean): void {
    pinRules.push(rule);
  },
};

/** What exists only on this device. It outlives an expired sign-in, and goes at sign-out. */
export const kept = {
  read: <Value>(key: string): Value | undefined => read('kept', key),
  readAll: <Value>(prefix: string): Value[] => readAll('kept', prefix),
  keys: (prefix: string): string[] => keysOf('kept', prefix),
  onChangeInOtherTab: keptInOtherTab.listen,

  /** Readable at once. Rejects if the device could not store it. */
  async write(key: string, value: unknown): Promise<void> {
    if (!owner) return;
    const json = JSON.stringify(value);
    mirror.kept.set(key, json);
    await AsyncStorage.setItem(prefixOf('kept', owner) + key, json);
  },

  async remove(key: string): Promise<void> {
    if (owner && mirror.kept.delete(key))
      await AsyncStorage.removeItem(prefixOf('kept', owner) + key);
  },
};

async function writeDifference(
  prefix: string,
  before: Map<string, string>,
  after: Map<string, string>,
): Promise<void> {
  for (const [key, json] of after)
    if (json !== before.get(key)) await AsyncStorage.setItem(prefix + key, json);
  for (const key of before.keys()) if (!after.has(key)) await AsyncStorage.removeItem(prefix + key);
}

/** Migrates the mirror at once, and then the device. */
async function upgrade(userId: string, from: number | undefined): Promise<void> {
  const before = { cache: new Map(mirror.cache), kept: new Map(mirror.kept) };
  migrateStorage(mirror, from);
  for (const part of ['cache', 'kept'] as const)
    await writeDifference(prefixOf(part, userId), before[part], mirror[part]);
  await AsyncStorage.setItem(prefixOf('kept', userId) + versionKey, String(storageVersion));
}

export async function openUserStorage(userId: string): Promise<void> {
  [mirror.cache, mirror.kept] = await Promise.all([
    readPart('cache', userId),
    readPart('kept', userId),
  ]);
  const version = read<number>('kept', versionKey);
  mirror.kept.delete(versionKey);
  if (version !== storageVersion) await upgrade(userId, version).catch(console.warn);
  cacheSize = [...mirror.cache.values()].reduce((sum, json) => sum + json.length, 0);
  owner = userId;
}

/** Reads and writes no more, and leaves the device as it is. */
export function releaseUserStorage(): void {
  owner = undefined;
  mirror.cache.clear();
  mirror.kept.clear();
}

/** Erases the cache, and leaves the kept part on the device for its owner's next sign-in. */
export async function closeUserStorage(): Promise<void> {
  // Where nothing is kept, the version would be the only trace of the user.
  const unusedVersion = owner && !mirror.kept.size && prefixOf('kept', owner) + versionKey;
  releaseUserStorage();
  await Promise.all([
    eraseUnder('inhopp.cache.'),
    unusedVersion && AsyncStorage.removeItem(unusedVersion),
  ]);
}

export const eraseKeptOf = (userId: string): Promise<void> => eraseUnder(prefixOf('kept', userId));

onStoredInOtherTab((storedKey, json) => {
  const prefix = owner && prefixOf('kept', owner);
  if (!prefix || !storedKey.startsWith(prefix)) return;
  const key = storedKey.slice(prefix.length);
  if (json === null) mirror.kept.delete(key);
  else mirror.kept.set(key, json);
  keptInOtherTab.emit(key);
});
