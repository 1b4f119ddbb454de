import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from './keyValueStore';

/**
 * On iOS, `AppGroupIdentifier` in Info.plist makes MMKV use the App Group container. Without that
 * key it would use Documents, which the Files app shows.
 */
export function createDeviceKeyValueStore(): KeyValueStore {
  const mmkv = createMMKV();
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
  };
}
