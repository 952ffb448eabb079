import { createTestTelemetry } from '../../../test/createTestTelemetry';
import { registerErrorHandlers } from './registerErrorHandlers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Defines the globals of a React Native runtime, and registers the handlers in it. */
function startRuntime({ isDevelopment = false } = {}) {
  const defaultHandler = jest.fn();
  const telemetry = createTestTelemetry();
  const runtime = { telemetry, defaultHandler, globalHandler: defaultHandler, tracker: null };
  Object.assign(globalThis, {
    __DEV__: isDevelopment,
    ErrorUtils: {
      getGlobalHandler: () => runtime.globalHandler,
      setGlobalHandler: (handler) => (runtime.globalHandler = handler),
    },
    HermesInternal: { enablePromiseRejectionTracker: (tracker) => (runtime.tracker = tracker) },
  });
  telemetry.setEnabled(true);
  registerErrorHandlers(telemetry);
  return runtime;
}

test('queues an uncaught error', async () => {
  const { globalHandler, telemetry } = startRuntime();

  globalHandler(new TypeError('Failed'), false);

  expect(await telemetry.listQueuedEvents()).toMatchObject([{ type: 'TypeError' }]);
});

test('passes a non-fatal error to the default handler at once', () => {
  const { globalHandler, defaultHandler } = startRuntime();
  const error = new TypeError('Failed');

  globalHandler(error, false);

  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

test('stores a fatal error before the default handler ends the process', async () => {
  const { globalHandler, defaultHandler, telemetry } = startRuntime();
  defaultHandler.mockImplementation(() => telemetry.storage.items.get('telemetryQueue'));

  globalHandler(new RangeError('Failed'), true);
  await jest.advanceTimersByTimeAsync(0);

  expect(defaultHandler).toHaveReturnedWith(expect.stringContaining('RangeError'));
});

test('passes a fatal error on after one second if storage hangs', async () => {
  const { globalHandler, defaultHandler, telemetry } = startRuntime();
  telemetry.storage.setItem = () => new Promise(() => {});
  const error = new RangeError('Failed');

  globalHandler(error, true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('queues an unhandled rejection', async () => {
  const { tracker, telemetry } = startRuntime();

  tracker.onUnhandled(1, new SyntaxError('Failed'));

  expect(await telemetry.listQueuedEvents()).toMatchObject([{ type: 'SyntaxError' }]);
});

test('leaves the rejection tracker to LogBox in development', () => {
  expect(startRuntime({ isDevelopment: true }).tracker).toBeNull();
});
