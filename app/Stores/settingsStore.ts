import { DEFAULT_THEME_ID, type ThemeId } from '@Domain/themeId';
import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import { APP_STORAGE_ROOT, type StorageLocation } from '@Services/Storage/storage';
import { createPersistedStore } from './persistedStore';
import type { ReadableStore } from './store';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings extends StorageLocation {
  lastListPath: string | null;
  pro: boolean;
  proVerifiedAt: string | null;
  themeId: ThemeId;
  appearance: Appearance;
  widgetListPath: string | null;
  widgetListId: string | null;
}

export interface SettingsStore extends ReadableStore<Settings> {
  updateSettings: (changes: Partial<Settings>) => void;
}

const DEFAULT_SETTINGS: Settings = {
  lastListPath: null,
  storageRoot: APP_STORAGE_ROOT,
  storageName: null,
  pro: false,
  proVerifiedAt: null,
  themeId: DEFAULT_THEME_ID,
  appearance: 'system',
  widgetListPath: null,
  widgetListId: null,
};

interface Dependencies {
  keyValueStore: KeyValueStore;
}

export function createSettingsStore({ keyValueStore }: Dependencies): SettingsStore {
  const store = createPersistedStore(keyValueStore, 'settings', DEFAULT_SETTINGS);
  return { ...store, updateSettings: (changes) => store.setState(changes) };
}
