import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/infrastructure/createDeviceServices';
import { registerReminderActions } from './src/infrastructure/notifications/registerReminderActions';
import { applyStoredAnalyticsChoice } from './src/infrastructure/telemetry/applyStoredAnalyticsChoice';
import { createDeviceTelemetry } from './src/infrastructure/telemetry/createDeviceTelemetry';
import { registerErrorHandlers } from './src/infrastructure/telemetry/registerErrorHandlers';

const telemetry = createDeviceTelemetry();
const services = createDeviceServices(telemetry);

registerErrorHandlers(telemetry);
void applyStoredAnalyticsChoice(services);
registerReminderActions(services);
registerRootComponent(() => createElement(App, { services }));
