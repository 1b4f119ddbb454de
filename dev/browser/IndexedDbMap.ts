import { createStore, entries } from 'idb-keyval';

/** A Map that writes its changes through to IndexedDB. */
export class IndexedDbMap<Value> extends Map<string, Value> {
  private readonly runTransaction = createStore('sheaf', 'files');

  async loadEntries(): Promise<void> {
    const storedEntries = await entries<string, Value>(this.runTransaction);
    for (const [key, value] of storedEntries) super.set(key, value);
  }

  override set(key: string, value: Value): this {
    this.commitChange((store) => store.put(value, key));
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.commitChange((store) => store.delete(key));
    return super.delete(key);
  }

  override clear(): void {
    this.commitChange((store) => store.clear());
    super.clear();
  }

  private commitChange(applyChange: (store: IDBObjectStore) => void): void {
    void this.runTransaction('readwrite', (store) => {
      applyChange(store);
      // Chromium aborts a transaction that has not been committed when the page unloads.
      store.transaction.commit();
    });
  }
}
