import {
  buildAttendance,
  buildAttendanceDay,
  buildSalaryInput,
  buildSalaryProfile,
} from '../../../test/builders';
import { calculateDayEarnings } from './calculateDayEarnings';

test('gives the basic and overtime that the day adds', () => {
  const input = buildSalaryInput({ profile: buildSalaryProfile({ otRatePerHour: 150_00 }) });

  expect(calculateDayEarnings(input, buildAttendanceDay({ otHours: 3 }))).toEqual({
    earnedBasic: 1_000_00,
    otPay: 450_00,
  });
});

test('replaces the stored record of the same date', () => {
  const input = buildSalaryInput({ attendance: buildAttendance({ present: 1 }) });

  expect(calculateDayEarnings(input, buildAttendanceDay({ status: 'half' })).earnedBasic).toBe(
    500_00,
  );
});

test('gives only overtime in fixed mode', () => {
  const input = buildSalaryInput({
    profile: buildSalaryProfile({ mode: 'fixed', otRatePerHour: 150_00 }),
  });

  expect(calculateDayEarnings(input, buildAttendanceDay({ otHours: 2 }))).toEqual({
    earnedBasic: 0,
    otPay: 300_00,
  });
});
