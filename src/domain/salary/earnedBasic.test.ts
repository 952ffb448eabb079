import {
  buildAttendance,
  buildAttendanceDay,
  buildSalaryInput,
  buildSalaryProfile,
} from '../../../test/builders';
import { calculateSalary } from './calculateSalary';

const SUNDAY = '2026-09-06';

function calculateEarnedBasic(profile, input) {
  return calculateSalary(buildSalaryInput({ profile: buildSalaryProfile(profile), ...input }))
    .earnedBasic;
}

describe('monthly mode', () => {
  test('does not round the day rate before multiplying', () => {
    const attendance = buildAttendance({ present: 21 });

    expect(calculateEarnedBasic({ basicMonthly: 30_000_00 }, { attendance })).toBe(24_230_77);
  });

  test('pays nothing for an unmarked month', () => {
    expect(calculateEarnedBasic({}, { attendance: [] })).toBe(0);
  });

  test('exceeds the basic when an off day is worked too', () => {
    const attendance = [...buildAttendance({ present: 26 }), buildAttendanceDay({ date: SUNDAY })];

    expect(calculateEarnedBasic({}, { attendance })).toBe(27_000_00);
  });

  test('gives the operands of its formula', () => {
    const breakdown = calculateSalary(
      buildSalaryInput({ attendance: buildAttendance({ present: 2, half: 1 }) }),
    );

    expect(breakdown.earningLines).toEqual([
      {
        type: 'monthlyBasic',
        basicMonthly: 26_000_00,
        divisor: 26,
        paidDayCount: 2.5,
        amount: 2_500_00,
      },
    ]);
  });
});

describe('daily mode', () => {
  const profile = { mode: 'daily', dailyRate: 800_00 };

  test('pays half the rate for a half day', () => {
    expect(
      calculateEarnedBasic(profile, { attendance: buildAttendance({ present: 2, half: 1 }) }),
    ).toBe(2_000_00);
  });

  test('ignores dayRateBasis', () => {
    const attendance = buildAttendance({ present: 10 });

    expect(calculateEarnedBasic({ ...profile, dayRateBasis: 'fixed30' }, { attendance })).toBe(
      8_000_00,
    );
  });
});

test('fixed mode ignores joinDate', () => {
  expect(calculateEarnedBasic({ mode: 'fixed', joinDate: '2026-09-20' })).toBe(26_000_00);
});

describe('dayRateBasis', () => {
  const fixed30 = { basicMonthly: 30_000_00, dayRateBasis: 'fixed30' };

  test('adds elapsed off days when exactly half of the working days are payable', () => {
    const attendance = buildAttendance({ present: 12 }, '2026-02');

    expect(calculateEarnedBasic(fixed30, { month: '2026-02', attendance })).toBe(16_000_00);
  });

  test('subtracts unpaid days from the divisor above half', () => {
    const attendance = buildAttendance({ present: 13 }, '2026-02');

    expect(calculateEarnedBasic(fixed30, { month: '2026-02', attendance })).toBe(19_000_00);
  });

  test('never subtracts to less than adding gives at half', () => {
    const profile = { dayRateBasis: 'fixed26', weeklyOffs: [] };

    expect(calculateEarnedBasic(profile, { attendance: buildAttendance({ present: 16 }) })).toBe(
      15_000_00,
    );
  });

  test('subtracts off days that have not elapsed', () => {
    const attendance = buildAttendance({ present: 17 });

    expect(calculateEarnedBasic(fixed30, { today: '2026-09-19', attendance })).toBe(19_000_00);
  });

  test('counts an off day as elapsed on the day itself', () => {
    const attendance = buildAttendance({ present: 5 });

    expect(calculateEarnedBasic(fixed30, { today: SUNDAY, attendance })).toBe(6_000_00);
  });

  test('pays no off day in a month without a payable day', () => {
    expect(calculateEarnedBasic(fixed30, { attendance: buildAttendance({ absent: 26 }) })).toBe(0);
  });

  test('lets off-day work exceed the divisor', () => {
    const attendance = [...buildAttendance({ present: 26 }), buildAttendanceDay({ date: SUNDAY })];

    expect(calculateEarnedBasic(fixed30, { attendance })).toBe(31_000_00);
  });
});
