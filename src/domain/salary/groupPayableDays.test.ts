import { buildAttendanceDay, buildSalaryProfile } from '../../../test/builders';
import { classifyDays } from '../attendance/classifyDays';
import { groupPayableDays } from './groupPayableDays';

const MONDAY = '2026-09-07';
const SUNDAY = '2026-09-06';
const TODAY = '2026-09-10';

function groupDay(date, mark, profile) {
  const attendance = mark ? [buildAttendanceDay({ date, ...mark })] : [];
  return groupPayableDays(
    classifyDays({ start: date, end: date }, attendance, buildSalaryProfile(profile), TODAY),
  );
}

test.each([
  ['present', 1, MONDAY, { status: 'present' }],
  ['half', 0.5, MONDAY, { status: 'half' }],
  ['absent', 0, MONDAY, { status: 'absent' }],
  ['paidLeave', 1, MONDAY, { status: 'leave' }],
  ['unpaidLeave', 0, MONDAY, { status: 'leave', leaveType: 'unpaid' }],
  ['offDayWork', 0.5, SUNDAY, { status: 'half' }],
  ['unmarked', 0, MONDAY, null],
  ['remaining', 0, TODAY, null],
])('a day in the %s group is worth %d', (type, payableDayCount, date, mark) => {
  expect(groupDay(date, mark)).toEqual([{ type, dayCount: 1, payableDayCount }]);
});

test('keeps a day before joinDate apart from unmarked days', () => {
  expect(groupDay(MONDAY, null, { joinDate: TODAY })).toMatchObject([{ type: 'beforeJoining' }]);
});

test('omits leave on an off day', () => {
  expect(groupDay(SUNDAY, { status: 'leave' })).toEqual([]);
});
