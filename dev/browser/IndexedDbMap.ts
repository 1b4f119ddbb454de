import { createStore, promisifyRequest } from 'idb-keyval';

/** A Map that writes its changes through to IndexedDB. */
export class IndexedDbMap<Value> extends Map<string, Value> {
  private readonly runTransaction = createStore('sheaf', 'files');
  private isFullyLoaded = false;

  /** Loads the entries whose key starts with `keyPrefix`. Load all of them before a change. */
  async loadEntries(keyPrefix: string): Promise<void> {
    if (this.isFullyLoaded) return;
    const range = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
    const [keys, values] = await this.runTransaction('readonly', (store) =>
      Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest(store.getAll(range)),
      ]),
    );
    if (this.isFullyLoaded) return;
    keys.forEach((key, index) => super.set(key as string, values[index] as Value));
    this.isFullyLoaded = keyPrefix === '';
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
    this.isFullyLoaded = true;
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
