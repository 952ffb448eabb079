import fc from 'fast-check';
import { listDates, shiftMonth } from '../src/domain/dates/isoMonths';
import { getPayPeriod } from '../src/domain/dates/payPeriods';
import { ATTENDANCE_STATUSES, LEAVE_TYPES } from '../src/models/AttendanceDay';
import { MAX_AMOUNT } from '../src/models/fieldSchemas';
import {
  DAY_RATE_BASES,
  ESIC_ELIGIBILITY_BASES,
  OFF_DAY_WORK_POLICIES,
  PAYROLL_MODES,
} from '../src/models/SalaryProfile';

const amount = fc.nat(MAX_AMOUNT);
const percent = fc.nat(100_00).map((hundredths) => hundredths / 100);
const weekday = fc.nat(6);
const kind = fc.constantFrom('allowance', 'deduction');

const profile = fc.record({
  mode: fc.constantFrom(...PAYROLL_MODES),
  basicMonthly: amount,
  dailyRate: amount,
  otRatePerHour: amount,
  weeklyOffs: fc.uniqueArray(weekday, { maxLength: 6 }),
  paidLeave: fc.boolean(),
  pfEnabled: fc.boolean(),
  pfPercent: percent,
  pfWageCeiling: fc.option(amount),
  esicEnabled: fc.boolean(),
  esicPercent: percent,
  esicGrossLimit: fc.option(amount),
  dayRateBasis: fc.constantFrom(...DAY_RATE_BASES),
  alternateOffDayRule: fc.option(
    fc.record({
      weekday,
      occurrences: fc.subarray([1, 2, 3, 4, 5], { minLength: 1, maxLength: 3 }),
    }),
  ),
  offDayWorkPolicy: fc.constantFrom(...OFF_DAY_WORK_POLICIES),
  offDayOtRatePerHour: fc.option(amount),
  esicEligibilityBasis: fc.constantFrom(...ESIC_ELIGIBILITY_BASES),
  contributionRoundingEnabled: fc.boolean(),
});

const component = fc.record({
  kind,
  calc: fc.constantFrom('fixed', 'percentBasic'),
  amount,
  percent,
  sort: fc.nat(3),
  active: fc.boolean(),
  prorated: fc.boolean(),
  includedInPfWage: fc.boolean(),
});

function createMarkArbitrary(date) {
  return fc
    .record({
      status: fc.constantFrom(...ATTENDANCE_STATUSES),
      leaveType: fc.constantFrom(null, ...LEAVE_TYPES),
      halfHourCount: fc.nat(48),
    })
    .map(({ status, leaveType, halfHourCount }) => ({
      date,
      status,
      leaveType: status === 'leave' ? leaveType : null,
      otHours: halfHourCount / 2,
    }));
}

function assignIds(items) {
  return items.map((item, index) => ({ ...item, id: index + 1, name: `Item ${index + 1}` }));
}

/** Any valid `SalaryInput` from 2023 to 2032, with `today` inside its pay period. */
export const salaryInputArbitrary = fc
  .record({ monthOffset: fc.nat(119), payCycleStartDay: fc.integer({ min: 1, max: 28 }) })
  .chain(({ monthOffset, payCycleStartDay }) => {
    const month = shiftMonth('2023-01', monthOffset);
    const dates = listDates(getPayPeriod(month, payCycleStartDay));
    const date = fc.constantFrom(...dates);
    return fc.record({
      month: fc.constant(month),
      payCycleStartDay: fc.constant(payCycleStartDay),
      today: date,
      profile: fc
        .tuple(profile, fc.option(date))
        .map(([fields, joinDate]) => ({ ...fields, joinDate })),
      components: fc.array(component, { maxLength: 6 }).map(assignIds),
      adjustments: fc
        .array(fc.record({ month: fc.constant(month), kind, amount }), { maxLength: 3 })
        .map(assignIds),
      attendance: fc
        .subarray(dates)
        .chain((markedDates) => fc.tuple(...markedDates.map(createMarkArbitrary))),
    });
  });
