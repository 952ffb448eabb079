import * as z from 'zod';
import {
  amountSchema,
  dateSchema,
  hasUniqueValues,
  percentSchema,
  weekdaySchema,
} from './fieldSchemas';

export const PAYROLL_MODES = ['monthly', 'daily', 'fixed'] as const;
export const DAY_RATE_BASES = ['workingDays', 'calendarDays', 'fixed30', 'fixed26'] as const;
export const OFF_DAY_WORK_POLICIES = ['extraDay', 'overtimeOnly'] as const;
export const ESIC_ELIGIBILITY_BASES = ['earnedGross', 'fullMonthWage'] as const;

// Together these limits leave every pay period at least one working day to divide by.
export const MAX_WEEKLY_OFF_COUNT = 6;
export const MAX_ALTERNATE_OFF_COUNT = 3;

const alternateOffDayRuleSchema = z.object({
  weekday: weekdaySchema,
  /** 1-based occurrences of `weekday` in the calendar month. */
  occurrences: z
    .array(z.int().min(1).max(5))
    .min(1)
    .max(MAX_ALTERNATE_OFF_COUNT)
    .refine(hasUniqueValues),
});

export const salaryProfileSchema = z.object({
  mode: z.enum(PAYROLL_MODES),
  basicMonthly: amountSchema,
  dailyRate: amountSchema,
  otRatePerHour: amountSchema,
  weeklyOffs: z.array(weekdaySchema).max(MAX_WEEKLY_OFF_COUNT).refine(hasUniqueValues),
  paidLeave: z.boolean(),
  pfEnabled: z.boolean(),
  pfPercent: percentSchema,
  pfWageCeiling: amountSchema.nullable(),
  esicEnabled: z.boolean(),
  esicPercent: percentSchema,
  esicGrossLimit: amountSchema.nullable(),
  dayRateBasis: z.enum(DAY_RATE_BASES),
  alternateOffDayRule: alternateOffDayRuleSchema.nullable(),
  joinDate: dateSchema.nullable(),
  offDayWorkPolicy: z.enum(OFF_DAY_WORK_POLICIES),
  offDayOtRatePerHour: amountSchema.nullable(),
  esicEligibilityBasis: z.enum(ESIC_ELIGIBILITY_BASES),
  contributionRoundingEnabled: z.boolean(),
});

export type SalaryProfile = z.infer<typeof salaryProfileSchema>;

export const DEFAULT_SALARY_PROFILE: SalaryProfile = {
  mode: 'monthly',
  basicMonthly: 0,
  dailyRate: 0,
  otRatePerHour: 0,
  weeklyOffs: [0],
  paidLeave: true,
  pfEnabled: false,
  pfPercent: 12,
  pfWageCeiling: null,
  esicEnabled: false,
  esicPercent: 0.75,
  esicGrossLimit: null,
  dayRateBasis: 'workingDays',
  alternateOffDayRule: null,
  joinDate: null,
  offDayWorkPolicy: 'extraDay',
  offDayOtRatePerHour: null,
  esicEligibilityBasis: 'earnedGross',
  contributionRoundingEnabled: false,
};
