import type { AttendanceMark } from '../../models/AttendanceDay';
import type { IsoDate, IsoMonth, MinorUnits } from '../../models/fieldSchemas';
import type { SalaryProfile } from '../../models/SalaryProfile';
import { classifyDays, type ClassifiedDay } from '../attendance/classifyDays';
import { createMark } from '../attendance/createMark';
import { getPayMonthOfDate, getPayPeriod } from '../dates/payPeriods';
import { calculateBasicLine } from '../salary/calculateBasicLine';
import { projectSalary } from '../salary/projectSalary';
import type { SalaryBreakdown } from '../salary/SalaryBreakdown';
import type { PayTerms } from './PayTerms';

/** The terms and the pay period from which the example beside a setting is calculated. */
export interface ExampleInput extends PayTerms {
  month: IsoMonth;
  payCycleStartDay: number;
}

type ProfileOverrides = Partial<SalaryProfile>;

export const EXAMPLE_OT_HOURS = 2;

/** A record for the period's first day that matches `predicate`, or none if no day does. */
function markFirstDay(
  { month, payCycleStartDay, profile }: ExampleInput,
  predicate: (day: ClassifiedDay) => boolean,
  fields: Partial<AttendanceMark>,
): AttendanceMark[] {
  const period = getPayPeriod(month, payCycleStartDay);
  const day = classifyDays(period, [], profile, period.start).find(predicate);
  return day ? [{ ...createMark(day.date, 'present'), ...fields }] : [];
}

/** The pay for a period in which each working day without a record in `attendance` is worked. */
export function calculateFullMonth(
  input: ExampleInput,
  overrides: ProfileOverrides = {},
  attendance: AttendanceMark[] = [],
): SalaryBreakdown {
  return projectSalary({
    ...input,
    profile: { ...input.profile, joinDate: null, ...overrides },
    today: getPayPeriod(input.month, input.payCycleStartDay).start,
    adjustments: [],
    attendance,
  });
}

/** One day's basic in monthly or daily mode. */
export function calculateDayRate(
  input: ExampleInput,
  overrides?: ProfileOverrides,
): { amount: MinorUnits; divisor: number } {
  const { divisor } = calculateFullMonth(input, overrides).paidFraction;
  const { amount } = calculateBasicLine(input.profile, { paidDayCount: 1, divisor });
  return { amount, divisor };
}

/** A full month with one absence. */
export function calculateMissedDayMonth(
  input: ExampleInput,
  overrides?: ProfileOverrides,
): SalaryBreakdown {
  const attendance = markFirstDay(input, (day) => !day.isOffDay, { status: 'absent' });
  return calculateFullMonth(input, overrides, attendance);
}

/** Basic and overtime for one worked off day. Null if the period has no off day. */
export function calculateOffDayPay(
  input: ExampleInput,
  overrides?: ProfileOverrides,
): MinorUnits | null {
  const attendance = markFirstDay(input, (day) => day.isOffDay, { otHours: EXAMPLE_OT_HOURS });
  if (attendance.length === 0) return null;
  const { earnedBasic, otPay } = calculateFullMonth(input, overrides, attendance);
  return earnedBasic + otPay - calculateFullMonth(input, overrides).earnedBasic;
}

export function calculateHolidayOtPay(input: ExampleInput): MinorUnits {
  const attendance = markFirstDay(input, (day) => !day.isOffDay, {
    status: 'leave',
    leaveType: 'holiday',
    otHours: EXAMPLE_OT_HOURS,
  });
  return calculateFullMonth(input, {}, attendance).otPay;
}

/** The pay month that contains `joinDate`, and its basic if every day from then is worked. */
export function calculateJoiningMonth(
  input: ExampleInput,
  joinDate: IsoDate,
): { month: IsoMonth; earnedBasic: MinorUnits } {
  const month = getPayMonthOfDate(joinDate, input.payCycleStartDay);
  return { month, earnedBasic: calculateFullMonth({ ...input, month }, { joinDate }).earnedBasic };
}
