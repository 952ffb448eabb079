import { buildSalaryProfile } from '../../../test/builders';
import {
  calculateDayRate,
  calculateFullMonth,
  calculateHolidayOtPay,
  calculateJoiningMonth,
  calculateMissedDayMonth,
  calculateOffDayPay,
} from './payExamples';

function buildExampleInput(profile, payCycleStartDay = 1) {
  return {
    month: '2026-09',
    payCycleStartDay,
    profile: buildSalaryProfile(profile),
    components: [],
  };
}

test('pays the whole basic in a full month, whatever the joining date', () => {
  const input = buildExampleInput({ joinDate: '2026-09-16' });

  expect(calculateFullMonth(input).earnedBasic).toBe(26_000_00);
});

test('misses a working day when the period starts on an off day', () => {
  const input = buildExampleInput({ weeklyOffs: [2], basicMonthly: 25_000_00 });

  expect(calculateMissedDayMonth(input).earnedBasic).toBe(24_000_00);
});

test('divides by the days of the pay period, not of the calendar month', () => {
  const input = buildExampleInput({ dayRateBasis: 'calendarDays', basicMonthly: 31_000_00 }, 26);

  expect(calculateDayRate(input)).toEqual({ amount: 1_000_00, divisor: 31 });
});

test.each([
  ['extraDay', 1_200_00],
  ['overtimeOnly', 200_00],
])('prices a worked off day under %s', (offDayWorkPolicy, expectedPay) => {
  const input = buildExampleInput({ otRatePerHour: 100_00 });

  expect(calculateOffDayPay(input, { offDayWorkPolicy })).toBe(expectedPay);
});

test('has no off-day example without an off day', () => {
  expect(calculateOffDayPay(buildExampleInput({ weeklyOffs: [] }))).toBeNull();
});

test('prices holiday overtime at offDayOtRatePerHour', () => {
  const input = buildExampleInput({ otRatePerHour: 100_00, offDayOtRatePerHour: 250_00 });

  expect(calculateHolidayOtPay(input)).toBe(500_00);
});

test('calculates the pay month that contains the joining date', () => {
  const input = buildExampleInput({ mode: 'daily', dailyRate: 100_00 }, 26);

  expect(calculateJoiningMonth(input, '2026-09-28')).toEqual({
    month: '2026-10',
    earnedBasic: 2_400_00,
  });
});
