import { createTestServices } from '../../../test/createTestServices';
import { createTestTelemetry } from '../../../test/createTestTelemetry';
import { handleReminderResponse } from '../notifications/handleReminderResponse';
import { applyStoredAnalyticsChoice } from './applyStoredAnalyticsChoice';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a new installation', true, {}],
  ['a stored opt-out', false, { records: { settings: { analyticsEnabled: false } } }],
  ['an opt-out followed by Delete All Data', false, { flags: { analyticsOptedOut: true } }],
  [
    'an opt-out followed by a restore',
    false,
    { flags: { analyticsOptedOut: true }, records: { settings: { analyticsEnabled: true } } },
  ],
])('for %s, sets enabled to %s', async (_description, expected, options) => {
  const services = await createTestServices(options);

  await applyStoredAnalyticsChoice(services);

  expect(services.telemetry.isEnabled).toBe(expected);
});

test('leaves the choice unknown when the database fails to open', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = await createTestServices();
  services.database.failStatement(1);

  await applyStoredAnalyticsChoice(services);

  expect(services.telemetry.isEnabled).toBeNull();
});

test.each([
  { analyticsEnabled: true, expected: [{ name: 'reminder_answered' }] },
  { analyticsEnabled: false, expected: [] },
])(
  'applies analyticsEnabled $analyticsEnabled to a reminder task that starts at once',
  async ({ analyticsEnabled, expected }) => {
    const telemetry = createTestTelemetry();
    const records = { settings: { analyticsEnabled } };
    const services = await createTestServices({ records, telemetry });
    const notification = { date: 1_801_420_140, request: { identifier: 'attendance-reminder-0' } };
    jest.useFakeTimers();

    void applyStoredAnalyticsChoice(services);
    await handleReminderResponse(services, { actionIdentifier: 'half', notification });

    expect(await telemetry.listQueuedEvents()).toEqual(expected);
  },
);
