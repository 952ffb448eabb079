import fc from 'fast-check';
import {
  DAY_RATE_BASES,
  ESIC_ELIGIBILITY_BASES,
  OFF_DAY_WORK_POLICIES,
  PAYROLL_MODES,
} from '../../src/models/SalaryProfile';
import { amount, percent, WEEKDAYS } from './fieldArbitraries';

/** Any valid `SalaryProfile` whose `joinDate` is null or comes from `dateArbitrary`. */
export function createProfileArbitrary(dateArbitrary) {
  return fc.record({
    mode: fc.constantFrom(...PAYROLL_MODES),
    basicMonthly: amount,
    dailyRate: amount,
    otRatePerHour: amount,
    weeklyOffs: fc.subarray(WEEKDAYS, { maxLength: 6 }),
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
        weekday: fc.nat(6),
        occurrences: fc.subarray([1, 2, 3, 4, 5], { minLength: 1, maxLength: 3 }),
      }),
    ),
    joinDate: fc.option(dateArbitrary),
    offDayWorkPolicy: fc.constantFrom(...OFF_DAY_WORK_POLICIES),
    offDayOtRatePerHour: fc.option(amount),
    esicEligibilityBasis: fc.constantFrom(...ESIC_ELIGIBILITY_BASES),
    contributionRoundingEnabled: fc.boolean(),
  });
}
