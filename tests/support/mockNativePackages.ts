// Replaces each native package that jest-expo does not simulate. Import this file first.
import './widgetModuleMocks';
import { setUpDeviceDisk } from './storage/deviceDisk';

const mockMmkvValues = new Map<string, string>();

setUpDeviceDisk();
beforeEach(() => mockMmkvValues.clear());

jest.mock('expo-file-system', () => jest.requireActual('./storage/fileSystemMock'));
jest.mock('expo-file-system/legacy', () => jest.requireMock('expo-file-system'));
jest.mock('../../modules/document-storage/src/androidModule', () => ({
  getAndroidModule: jest.requireActual('./storage/androidModuleMock').createAndroidModuleMock,
}));
jest.mock('../../modules/document-storage/src/iosModule', () => ({
  getIosModule: jest.requireActual('./storage/iosModuleMock').createIosModuleMock,
}));
jest.mock('../../modules/store-billing/src/storeBillingModule', () => ({
  requireStoreBillingModule: () => ({
    addListener: () => ({ remove: jest.fn() }),
    getCurrentEntitlements: async () => [],
    queryPurchases: async () => [],
  }),
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: () => ({
    getString: (key: string) => mockMmkvValues.get(key),
    set: (key: string, value: string) => mockMmkvValues.set(key, value),
    remove: (key: string) => mockMmkvValues.delete(key),
  }),
}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('expo-linking', () => ({
  addEventListener: () => ({ remove: jest.fn() }),
  getLinkingURL: () => null,
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));
