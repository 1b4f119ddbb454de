import { clear, del, entries, set } from 'idb-keyval';

/** A Map that writes each change through to IndexedDB. */
export class IndexedDbMap<Value> extends Map<string, Value> {
  async loadEntries(): Promise<void> {
    for (const [key, value] of await entries<string, Value>()) super.set(key, value);
  }

  override set(key: string, value: Value): this {
    void set(key, value);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    void del(key);
    return super.delete(key);
  }

  override clear(): void {
    void clear();
    super.clear();
  }
}
