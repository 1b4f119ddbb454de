import type { ExternalApps } from '@Services/ExternalApps/externalApps';

export interface FakeExternalApps extends ExternalApps {
  openedUrls: string[];
  systemSettingsOpenCount: number;
}

export function createFakeExternalApps(): FakeExternalApps {
  const fake: FakeExternalApps = {
    openedUrls: [],
    systemSettingsOpenCount: 0,
    openUrl: async (url) => {
      fake.openedUrls.push(url);
    },
    openSystemSettings: async () => {
      fake.systemSettingsOpenCount += 1;
    },
  };
  return fake;
}
