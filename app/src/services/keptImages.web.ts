const storeName = 'unsent';

async function withStore<Result>(
  ask: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await new Promise<IDBDatabase>((resolve, reject) => {
    const opening = indexedDB.open('inhopp.images');
    opening.onupgradeneeded = () => opening.result.createObjectStore(storeName);
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(opening.error);
  });
  const transaction = database.transaction(storeName, 'readwrite');
  const request = ask(transaction.objectStore(storeName));
  // It closes once the transaction is over.
  database.close();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

/** A picked image is a data URI here, so the URI itself is stored. */
export const keptImages = {
  async keep(userId: string, name: string, uri: string): Promise<void> {
    await withStore((store) => store.put(uri, [userId, name]));
  },

  uriOf: (userId: string, name: string): Promise<string | undefined> =>
    withStore((store) => store.get([userId, name])),

  // In a key, an array sorts after every name.
  erase: (userId: string, name?: string): Promise<void> =>
    withStore((store) =>
      store.delete(name ? [userId, name] : IDBKeyRange.bound([userId], [userId, []])),
    ),
};
