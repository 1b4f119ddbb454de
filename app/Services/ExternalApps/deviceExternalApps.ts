import { openSettings, openURL } from 'expo-linking';
import type { ExternalApps } from './externalApps';

export function createDeviceExternalApps(): ExternalApps {
  return {
    openUrl: async (url) => {
      await openURL(url);
    },
    openSystemSettings: openSettings,
  };
}
