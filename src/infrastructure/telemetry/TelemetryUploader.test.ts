import axios from 'axios';
import { createTestTelemetry } from '../../../test/createTestTelemetry';
import { startLoopbackServer } from '../../../test/fakes/startLoopbackServer';

let server;

beforeEach(async () => {
  server = await startLoopbackServer();
  jest.spyOn(axios, 'post');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(async () => {
  await server.close();
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function startTelemetry(overrides) {
  const telemetry = createTestTelemetry({ endpointUrl: server.url, ...overrides });
  telemetry.goOnline();
  telemetry.setEnabled(true);
  return telemetry;
}

/** Lets sockets progress without advancing the fake clock. */
async function waitUntil(isSatisfied) {
  while (!(await isSatisfied())) await new Promise((resolve) => setImmediate(resolve));
}

function waitForEmptyQueue(telemetry) {
  return waitUntil(async () => (await telemetry.listQueuedEvents()).length === 0);
}

/** Advances the fake clock to the next upload. Returns its request and the fake time that passed. */
async function receiveNextRequest() {
  const requestIndex = server.requests.length;
  const startTime = jest.now();
  await jest.advanceTimersToNextTimerAsync();
  await waitUntil(() => server.requests.length > requestIndex);
  return { ...server.requests[requestIndex], delaySeconds: (jest.now() - startTime) / 1000 };
}

/** Also waits until the client has handled the refusal and scheduled its retry. */
async function refuseNextRequest() {
  const request = await receiveNextRequest();
  await Promise.allSettled(axios.post.mock.results.map(({ value }) => value));
  await waitUntil(() => jest.getTimerCount() === 1);
  return request;
}

describe('when the server accepts', () => {
  test('posts the events in one batch, with no identifier or timestamp', async () => {
    const telemetry = startTelemetry();
    telemetry.track('screen_viewed', { screen: 'Home' });
    telemetry.track('attendance_marked');

    const { method, body } = await receiveNextRequest();

    expect(method).toBe('POST');
    expect(body).toEqual({
      appVersion: '1.0.0',
      platform: 'android',
      events: [{ name: 'screen_viewed', screen: 'Home' }, { name: 'attendance_marked' }],
    });
    await waitForEmptyQueue(telemetry);
  });

  test('empties the queue in batches of at most 50', async () => {
    const telemetry = startTelemetry();
    for (let index = 0; index < 120; index += 1) telemetry.track('expense_saved');

    await receiveNextRequest();
    await waitForEmptyQueue(telemetry);

    expect(server.requests.map(({ body }) => body.events.length)).toEqual([50, 50, 20]);
  });

  test('sends the events that were queued before a restart', async () => {
    const previousTelemetry = startTelemetry();
    previousTelemetry.track('slip_generated');
    await previousTelemetry.waitForWrites();
    jest.clearAllTimers();

    const telemetry = startTelemetry({ storage: previousTelemetry.storage });
    const { body } = await receiveNextRequest();
    await waitForEmptyQueue(telemetry);

    expect(body.events).toEqual([{ name: 'slip_generated' }]);
  });

  test('collects later events for 10 seconds', async () => {
    const telemetry = startTelemetry();
    await jest.runAllTimersAsync();

    telemetry.track('slip_generated');
    const { delaySeconds } = await receiveNextRequest();
    await waitForEmptyQueue(telemetry);

    expect(delaySeconds).toBe(10);
  });

  test('waits while offline, and sends after reconnecting', async () => {
    const telemetry = createTestTelemetry({ endpointUrl: server.url });
    telemetry.setEnabled(true);
    telemetry.track('slip_generated');
    await jest.runAllTimersAsync();

    telemetry.goOnline();
    await receiveNextRequest();
    await waitForEmptyQueue(telemetry);

    expect(server.requests).toHaveLength(1);
  });
});

describe('when the server refuses', () => {
  test.each([400, 429, 503])('keeps the batch after status %i', async (statusCode) => {
    server.statusCode = statusCode;
    const telemetry = startTelemetry();
    telemetry.track('slip_generated');

    await refuseNextRequest();

    expect(await telemetry.listQueuedEvents()).toEqual([{ name: 'slip_generated' }]);
  });

  test('doubles the retry delay up to 15 minutes, whatever is tracked meanwhile', async () => {
    server.statusCode = 503;
    const telemetry = startTelemetry();

    const delays = [];
    while (delays.length < 8) {
      telemetry.track('slip_generated');
      delays.push((await refuseNextRequest()).delaySeconds);
    }

    expect(delays).toEqual([1, 30, 60, 120, 240, 480, 900, 900]);
  });

  test('resets the retry delay after an accepted batch', async () => {
    server.statusCode = 503;
    const telemetry = startTelemetry();
    telemetry.track('slip_generated');
    await refuseNextRequest();
    server.statusCode = 204;
    await receiveNextRequest();
    await waitForEmptyQueue(telemetry);

    server.statusCode = 503;
    telemetry.track('expense_saved');
    await refuseNextRequest();

    expect((await refuseNextRequest()).delaySeconds).toBe(30);
  });
});

describe('when the server hangs', () => {
  async function startHangingRequest() {
    server.statusCode = null;
    const telemetry = startTelemetry();
    telemetry.track('slip_generated');
    const request = await receiveNextRequest();
    server.statusCode = 204;
    return { telemetry, request };
  }

  test('times out after 10 seconds, and sends the batch again', async () => {
    const { telemetry, request } = await startHangingRequest();

    await jest.advanceTimersByTimeAsync(10_000);
    await waitUntil(() => request.socket.destroyed);
    const { body } = await receiveNextRequest();
    await waitForEmptyQueue(telemetry);

    expect(body.events).toEqual([{ name: 'slip_generated' }]);
  });

  test('sends an event that was tracked during the request in the next batch', async () => {
    const { telemetry, request } = await startHangingRequest();

    telemetry.track('expense_saved');
    request.response.end();
    await waitForEmptyQueue(telemetry);

    expect(server.requests[1].body.events).toEqual([{ name: 'expense_saved' }]);
  });

  test('an opt-out discards the batch of the aborted request', async () => {
    const { telemetry, request } = await startHangingRequest();

    telemetry.setEnabled(false);
    await waitUntil(() => request.socket.destroyed);

    expect(await telemetry.listQueuedEvents()).toEqual([]);
  });

  test('an opt-out does not retry the aborted request', async () => {
    const { telemetry, request } = await startHangingRequest();

    telemetry.setEnabled(false);
    await waitUntil(() => request.socket.destroyed);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('sends only later events after clearQueue', async () => {
    const { telemetry, request } = await startHangingRequest();

    await telemetry.clearQueue();
    await waitUntil(() => request.socket.destroyed);
    telemetry.track('setup_skipped');
    const { body } = await receiveNextRequest();
    await waitForEmptyQueue(telemetry);

    expect(body.events).toEqual([{ name: 'setup_skipped' }]);
  });
});
