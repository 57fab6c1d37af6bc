export const capacity = {
  /** Browsers store about 5 million characters and Android 6 MB. The rest is for unsynced work. */
  cacheCharacters: 2_500_000,
  /** Android cannot read back a value over 2 MB. */
  valueCharacters: 900_000,
  /** Of one resource, in memory, beyond those on screen. */
  idleKeys: 100,
  /** Of the sessions that I can take, how many are stored on the device. */
  storedOpenings: 200,
  gymsStoredUnasked: 3,
} as const;
