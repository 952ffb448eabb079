import { parseReminderAnswer } from './parseReminderAnswer';

/** Sunday 31 January 2027, 18:29:00.250 UTC. */
const DELIVERED_AT_MS = 1_801_420_140_250;

function buildResponse({ date = DELIVERED_AT_MS, identifier = 'attendance-reminder-0' }) {
  return { actionIdentifier: 'half', notification: { date, request: { identifier } } };
}

test.each([
  ['milliseconds', 1_801_420_140_250],
  ['seconds', 1_801_420_140.25],
])('reads a date in %s', (_unit, date) => {
  setTimeZone('Asia/Kolkata');

  expect(parseReminderAnswer(buildResponse({ date }))).toEqual({
    notificationId: 'attendance-reminder-0',
    deliveredAt: new Date('2027-01-31T23:59:00.250+05:30'),
    date: '2027-01-31',
    status: 'half',
  });
});

test.each([
  ['Pacific/Auckland', '2027-02-01'],
  ['America/New_York', '2027-01-31'],
])('marks the local day of delivery of Monday’s request in %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  const answer = parseReminderAnswer(buildResponse({ identifier: 'attendance-reminder-1' }));

  expect(answer.date).toBe(expectedDate);
});

test.each([
  ['a task error without data', null],
  ['a remote message', { notification: null, data: {} }],
  ['another notification', buildResponse({ identifier: 'attendance-reminder-7' })],
  ['a missing delivery date', buildResponse({ date: 0 })],
  ['a status that has no button', { ...buildResponse({}), actionIdentifier: 'leave' }],
])('returns null for %s', (_description, response) => {
  expect(parseReminderAnswer(response)).toBeNull();
});
