import { useStores } from '@Contexts/StoresContext';
import { getText } from '@Locales/getText';
import type { StorageLocation } from '@Services/Storage/storage';
import { useStore } from 'zustand';

export function getLocationName({ storageName }: StorageLocation): string {
  return storageName ?? getText('files.location.appName');
}

export function useLocationName(): string {
  return useStore(useStores().settings, getLocationName);
}
