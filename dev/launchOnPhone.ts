import { createDeviceServices } from '@Services/createDeviceServices';
import { registerNotifierBackgroundHandler } from '@Services/Notifier/deviceNotifier';
import { registerWidgets } from '@Widgets/registerWidgets';
import { createFakeServices } from './createFakeServices';
import { createLauncher, type Launcher } from './launcher';
import { restoreFakeBilling } from './restoreFakeBilling';

/** Starts on the device's services with fake billing. A scenario runs in memory and leaves real files alone. */
export function launchOnPhone(): Launcher {
  registerNotifierBackgroundHandler();
  const deviceServices = createDeviceServices();
  registerWidgets(deviceServices.widgetPublisher);
  const { DateTimePickerView, NotesEditorView } = deviceServices;
  const billing = restoreFakeBilling(deviceServices.keyValueStore);
  const launcher = createLauncher(() => ({
    ...createFakeServices(),
    DateTimePickerView,
    NotesEditorView,
  }));
  launcher.launchApp({ ...deviceServices, billing }, { ...createFakeServices(), billing });
  return launcher;
}
