import { createTestServices } from '../../../test/createTestServices';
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
