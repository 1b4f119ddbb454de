import type { Services } from '@Services/services';
import { createFakeAuthenticator, type FakeAuthenticator } from './fakeAuthenticator';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { FakeDateTimePickerView } from './FakeDateTimePickerView';
import { createFakeExternalApps, type FakeExternalApps } from './fakeExternalApps';
import { createFakeFileExchange, type FakeFileExchange } from './fakeFileExchange';
import { createFakeIncomingLinks, type FakeIncomingLinks } from './fakeIncomingLinks';
import { createFakeKeepAwake, type FakeKeepAwake } from './fakeKeepAwake';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { FakeNotesEditorView } from './FakeNotesEditorView';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakeScreenPrivacy, type FakeScreenPrivacy } from './fakeScreenPrivacy';
import { createFakeSplashScreen, type FakeSplashScreen } from './fakeSplashScreen';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeWidgetPublisher, type FakeWidgetPublisher } from './fakeWidgetPublisher';

export interface FakeServices extends Services {
  authenticator: FakeAuthenticator;
  billing: FakeBilling;
  externalApps: FakeExternalApps;
  fileExchange: FakeFileExchange;
  incomingLinks: FakeIncomingLinks;
  keepAwake: FakeKeepAwake;
  lifecycle: FakeLifecycle;
  notifier: FakeNotifier;
  screenPrivacy: FakeScreenPrivacy;
  splashScreen: FakeSplashScreen;
  storage: FakeStorage;
  widgetPublisher: FakeWidgetPublisher;
}

/** Creates in-memory stand-ins for every service, in the state of a fresh install. */
export function createFakeServices(): FakeServices {
  return {
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling({ isOwned: false }),
    externalApps: createFakeExternalApps(),
    fileExchange: createFakeFileExchange(),
    haptics: { playLightImpact: () => {} },
    incomingLinks: createFakeIncomingLinks(),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: createFakeKeyValueStore(),
    lifecycle: createFakeLifecycle(),
    localization: {
      getRegionSettings: () => ({
        languageTag: 'en-GB',
        uses24HourClock: true,
        firstWeekdayIndex: 1,
      }),
    },
    notifier: createFakeNotifier(),
    screenPrivacy: createFakeScreenPrivacy(),
    splashScreen: createFakeSplashScreen(),
    storage: createFakeStorage(),
    systemAppearance: { setColorMode: () => {}, setWindowColor: () => {} },
    widgetPublisher: createFakeWidgetPublisher(),
    DateTimePickerView: FakeDateTimePickerView,
    NotesEditorView: FakeNotesEditorView,
  };
}
