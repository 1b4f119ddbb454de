import type { Authenticator } from './Authentication/authenticator';
import type { Billing } from './Billing/billing';
import type { DateTimePickerView } from './DateTimePicker/dateTimePicker';
import type { ExternalApps } from './ExternalApps/externalApps';
import type { FileExchange } from './FileExchange/fileExchange';
import type { Haptics } from './Haptics/haptics';
import type { IncomingLinks } from './IncomingLinks/incomingLinks';
import type { KeepAwake } from './KeepAwake/keepAwake';
import type { KeyValueStore } from './KeyValue/keyValueStore';
import type { Lifecycle } from './Lifecycle/lifecycle';
import type { Localization } from './Localization/localization';
import type { NotesEditorView } from './NotesEditor/notesEditor';
import type { Notifier } from './Notifier/notifier';
import type { ScreenPrivacy } from './ScreenPrivacy/screenPrivacy';
import type { SplashScreen } from './SplashScreen/splashScreen';
import type { Storage } from './Storage/storage';
import type { SystemAppearance } from './SystemAppearance/systemAppearance';
import type { WidgetPublisher } from './WidgetPublisher/widgetPublisher';

/** Everything that the app needs from the device. An entry point passes it to `<App>`. */
export interface Services {
  authenticator: Authenticator;
  billing: Billing;
  externalApps: ExternalApps;
  fileExchange: FileExchange;
  haptics: Haptics;
  incomingLinks: IncomingLinks;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  localization: Localization;
  notifier: Notifier;
  screenPrivacy: ScreenPrivacy;
  splashScreen: SplashScreen;
  storage: Storage;
  systemAppearance: SystemAppearance;
  widgetPublisher: WidgetPublisher;
  DateTimePickerView: DateTimePickerView;
  NotesEditorView: NotesEditorView;
}
