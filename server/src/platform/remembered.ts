/** Computes once for each key, and never forgets, so the keys must be from a small set. */
export function remembered<T>(compute: (key: string, count: number) => T): (key: string) => T {
  const known = new Map<string, T>();
  return (key) => {
    const value = known.get(key) ?? compute(key, known.size);
    known.set(key, value);
    return value;
  };
}
