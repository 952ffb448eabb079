import type { AttendanceMark } from '../../models/AttendanceDay';
import type { IsoMonth, MinorUnits } from '../../models/fieldSchemas';
import type { SalaryProfile } from '../../models/SalaryProfile';
import { getPayPeriod } from '../dates/payPeriods';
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
