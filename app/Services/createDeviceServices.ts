import { createDeviceAuthenticator } from './Authentication/deviceAuthenticator';
import { createDeviceBilling } from './Billing/deviceBilling';
import { DeviceDateTimePickerView } from './DateTimePicker/DeviceDateTimePickerView';
import { createDeviceExternalApps } from './ExternalApps/deviceExternalApps';
import { createDeviceFileExchange } from './FileExchange/deviceFileExchange';
import { createDeviceHaptics } from './Haptics/deviceHaptics';
import { createDeviceIncomingLinks } from './IncomingLinks/deviceIncomingLinks';
import { createDeviceKeepAwake } from './KeepAwake/deviceKeepAwake';
import { createDeviceKeyValueStore } from './KeyValue/deviceKeyValueStore';
import { createDeviceLifecycle } from './Lifecycle/deviceLifecycle';
import { createDeviceLocalization } from './Localization/deviceLocalization';
import { DeviceNotesEditorView } from './NotesEditor/DeviceNotesEditorView';
import { createDeviceNotifier } from './Notifier/deviceNotifier';
import { createDeviceScreenPrivacy } from './ScreenPrivacy/deviceScreenPrivacy';
import type { Services } from './services';
import { createDeviceSplashScreen } from './SplashScreen/deviceSplashScreen';
import { createDeviceStorage } from './Storage/deviceStorage';
import { createDeviceSystemAppearance } from './SystemAppearance/deviceSystemAppearance';
import { createDeviceWidgetPublisher } from './WidgetPublisher/deviceWidgetPublisher';

export function createDeviceServices(): Services {
  const keyValueStore = createDeviceKeyValueStore();
  return {
    authenticator: createDeviceAuthenticator(),
    billing: createDeviceBilling(),
    externalApps: createDeviceExternalApps(),
    fileExchange: createDeviceFileExchange(keyValueStore),
    haptics: createDeviceHaptics(),
    incomingLinks: createDeviceIncomingLinks(),
    keepAwake: createDeviceKeepAwake(),
    keyValueStore,
    lifecycle: createDeviceLifecycle(),
    localization: createDeviceLocalization(),
    notifier: createDeviceNotifier(),
    screenPrivacy: createDeviceScreenPrivacy(),
    splashScreen: createDeviceSplashScreen(),
    storage: createDeviceStorage(keyValueStore),
    systemAppearance: createDeviceSystemAppearance(),
    widgetPublisher: createDeviceWidgetPublisher(keyValueStore),
    DateTimePickerView: DeviceDateTimePickerView,
    NotesEditorView: DeviceNotesEditorView,
  };
}
