import { buildRevision } from '../../../test/builders';
import { suggestStartMonth } from './suggestStartMonth';

const MARCH_REVISION = buildRevision({ effectiveFrom: '2027-03-01' });

function suggestInApril(profile, viewedMonth, revisions = [MARCH_REVISION]) {
  const edit = { effectiveFrom: '2027-03-01', changes: { profile } };
  return suggestStartMonth(edit, viewedMonth, {
    today: '2027-04-07',
    payCycleStartDay: 1,
    revisions,
  });
}

test('suggests the current month for a raise entered on a past month', () => {
  expect(suggestInApril({ basicMonthly: 30_000_00 }, '2027-03')).toBe('2027-04');
});

test('suggests the viewed month for a rate of a revision that has ended', () => {
  const revisions = [MARCH_REVISION, buildRevision({ effectiveFrom: '2027-04-01' })];

  expect(suggestInApril({ basicMonthly: 30_000_00 }, '2027-03', revisions)).toBe('2027-03');
});

test('suggests the viewed month for a rule', () => {
  expect(suggestInApril({ dayRateBasis: 'fixed30' }, '2027-03')).toBe('2027-03');
});

test('suggests the month of an earlier joining date', () => {
  expect(suggestInApril({ joinDate: '2027-03-10' }, '2027-04')).toBe('2027-03');
});
