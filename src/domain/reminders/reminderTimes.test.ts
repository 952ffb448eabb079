import { findNextReminder } from './reminderTimes';

const REMINDER = { enabled: true, time: '19:00', weekdays: [1, 2, 3, 4, 5] };

test.each([
  ['today before the time', '2027-01-21T18:59:59', '2027-01-21T19:00'],
  ['tomorrow at the time itself', '2027-01-21T19:00', '2027-01-22T19:00'],
  ['Monday on Friday night', '2027-01-29T22:00', '2027-02-01T19:00'],
])('finds %s', (_description, now, expected) => {
  expect(findNextReminder(REMINDER, new Date(now))).toEqual(new Date(expected));
});

test('finds next week when the only weekday’s time has passed', () => {
  const reminder = { ...REMINDER, weekdays: [4] };

  expect(findNextReminder(reminder, new Date('2027-01-21T20:00'))).toEqual(
    new Date('2027-01-28T19:00'),
  );
});

test('keeps the local time across a daylight saving change', () => {
  setTimeZone('Europe/Berlin');

  expect(findNextReminder(REMINDER, new Date('2027-03-26T20:00+01:00'))).toEqual(
    new Date('2027-03-29T19:00+02:00'),
  );
});

test.each([{ enabled: false }, { weekdays: [] }])('returns null for %j', (overrides) => {
  expect(findNextReminder({ ...REMINDER, ...overrides }, new Date('2027-01-21T10:00'))).toBeNull();
});
