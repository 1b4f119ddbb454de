import { createDeviceServices } from '@Services/createDeviceServices';
import { registerNotifierBackgroundHandler } from '@Services/Notifier/deviceNotifier';
import { registerWidgets } from '@Widgets/registerWidgets';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';

const services = createDeviceServices();

registerNotifierBackgroundHandler();
registerWidgets(services.widgetPublisher);
registerRootComponent(() => createElement(App, { services }));
