import { buildAttendance, buildAttendanceDay, buildSalaryProfile } from '../../../test/builders';
import { classifyDays } from './classifyDays';
import { countDays } from './countDays';

const SEPTEMBER = { start: '2026-09-01', end: '2026-09-30' };

function classifyRange({ range = SEPTEMBER, attendance = [], today = '2026-09-08', ...rules }) {
  return classifyDays(range, attendance, buildSalaryProfile(rules), today);
}

function listDatesWith(flagName, days) {
  return days.filter((day) => day[flagName]).map((day) => day.date);
}

test('counts alternate offs by calendar month within a pay cycle', () => {
  const days = classifyRange({
    range: { start: '2026-08-20', end: '2026-09-19' },
    weeklyOffs: [],
    alternateOffDayRule: { weekday: 6, occurrences: [2, 4] },
  });

  expect(listDatesWith('isOffDay', days)).toEqual(['2026-08-22', '2026-09-12']);
});

test('sets isUnmarked only for past working days without a record', () => {
  const days = classifyRange({ attendance: buildAttendance({ present: 3, absent: 1 }) });

  expect(listDatesWith('isUnmarked', days)).toEqual(['2026-09-05', '2026-09-07']);
});

test('sets isUnmarked for no day before joinDate', () => {
  expect(listDatesWith('isUnmarked', classifyRange({ joinDate: '2026-09-07' }))).toEqual([
    '2026-09-07',
  ]);
});

test('counts unmarked days apart from marked absences', () => {
  const days = classifyRange({ attendance: buildAttendance({ absent: 2 }) });

  expect(countDays(days)).toMatchObject({ absentDayCount: 2, unmarkedDayCount: 4 });
});

test('pays a record before joinDate', () => {
  const days = classifyRange({
    joinDate: '2026-09-07',
    attendance: buildAttendance({ present: 1 }),
  });

  expect(countDays(days).payableDayCount).toBe(1);
});

test.each([
  { leaveType: null, paidLeave: true, expected: 1 },
  { leaveType: null, paidLeave: false, expected: 0 },
  { leaveType: 'paid', paidLeave: false, expected: 1 },
  { leaveType: 'holiday', paidLeave: false, expected: 1 },
  { leaveType: 'unpaid', paidLeave: true, expected: 0 },
])(
  'pays $expected for leaveType $leaveType with paidLeave $paidLeave',
  ({ leaveType, paidLeave, expected }) => {
    const [day] = classifyRange({
      paidLeave,
      attendance: [buildAttendanceDay({ status: 'leave', leaveType })],
    });

    expect(day.payableFraction).toBe(expected);
  },
);

test('counts future paid leave in payableDayCount and futurePaidLeaveDayCount', () => {
  const days = classifyRange({
    attendance: [buildAttendanceDay({ date: '2026-09-25', status: 'leave' })],
  });

  expect(countDays(days)).toMatchObject({ payableDayCount: 1, futurePaidLeaveDayCount: 1 });
});

test('ignores records outside the range', () => {
  const days = classifyRange({
    attendance: [buildAttendanceDay({ date: '2026-08-31', otHours: 2 })],
  });

  expect(countDays(days)).toMatchObject({ payableDayCount: 0, otHours: 0 });
});
