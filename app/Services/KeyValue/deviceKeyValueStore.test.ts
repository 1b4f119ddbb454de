import { createDeviceKeyValueStore } from './deviceKeyValueStore';

// Under Jest, react-native-mmkv uses its own in-memory instance, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

it('returns a stored value', () => {
  const store = createDeviceKeyValueStore();

  store.setItem('settings', '{}');

  expect(store.getItem('settings')).toBe('{}');
});

it('returns null for a removed key', () => {
  const store = createDeviceKeyValueStore();
  store.setItem('settings', '{}');

  store.removeItem('settings');

  expect(store.getItem('settings')).toBeNull();
});
