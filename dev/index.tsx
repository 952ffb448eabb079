import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDeviceServices } from '../src/infrastructure/createDeviceServices';
import { registerReminderActions } from '../src/infrastructure/notifications/registerReminderActions';
import { startPreview } from './preview/startPreview';
import { createMemoryTelemetry } from './standIns/createMemoryTelemetry';

const services = createDeviceServices(createMemoryTelemetry());

if (Platform.OS === 'web') {
  void startPreview(services);
} else {
  registerReminderActions(services);
  registerRootComponent(() => <App services={services} />);
}
