import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/infrastructure/createDeviceServices';
import { registerReminderActions } from './src/infrastructure/notifications/registerReminderActions';
import { createDeviceTelemetry } from './src/infrastructure/telemetry/createDeviceTelemetry';

const services = createDeviceServices(createDeviceTelemetry());

registerReminderActions(services);
registerRootComponent(() => createElement(App, { services }));
