import { render } from '@testing-library/react-native';
import { App } from '../src/App';
import { flushAsyncWork } from './actions/userActions';
import { createTestServices } from './createTestServices';

afterEach(() => jest.useRealTimers());

/** Starts the app on existing services, as a relaunch does. */
export async function launchApp(services) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  render(<App services={services} />);
  await flushAsyncWork();
}

/** Starts the app with the options of `createTestServices`, and returns those services. */
export async function renderApp(options) {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}
