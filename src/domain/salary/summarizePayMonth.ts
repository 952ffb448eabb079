import type { Adjustment } from '../../models/Adjustment';
import type { AttendanceDay } from '../../models/AttendanceDay';
import type { DateRange, IsoDate, IsoMonth } from '../../models/fieldSchemas';
import type { Payslip } from '../../models/Payslip';
import { DEFAULT_SALARY_PROFILE } from '../../models/SalaryProfile';
import type { SalaryRevision } from '../../models/SalaryRevision';
import { classifyDays, type AttendanceRules, type ClassifiedDay } from '../attendance/classifyDays';
import { countDays, type DayCounts } from '../attendance/countDays';
import { getPayPeriod, getPeriodPhase, type PeriodPhase } from '../dates/payPeriods';
import { findGoverningRevision } from '../revisions/findGoverningRevision';
import { getStartMonth } from '../revisions/getRevisionSpan';
import { calculateSalary } from './calculateSalary';
import { projectSalary } from './projectSalary';
import type { SalaryBreakdown } from './SalaryBreakdown';
import type { SalaryInput } from './SalaryInput';

/** The stored records of one pay period. */
export interface PayMonthRecords {
  month: IsoMonth;
  attendance: AttendanceDay[];
  adjustments: Adjustment[];
  payslip: Payslip | null;
}

export interface PayContext {
  today: IsoDate;
  payCycleStartDay: number;
  /** In ascending order of `effectiveFrom`. */
  revisions: SalaryRevision[];
}

export interface SalaryEstimate {
  revision: SalaryRevision;
  input: SalaryInput;
  breakdown: SalaryBreakdown;
  /** Null unless the period is running. */
  projection: SalaryBreakdown | null;
}

export interface PayMonth extends PayMonthRecords {
  period: DateRange;
  phase: PeriodPhase;
  days: ClassifiedDay<AttendanceDay>[];
  counts: DayCounts;
  /** Null without a profile, and for a month with no attendance before the first revision. */
  estimate: SalaryEstimate | null;
}

const RULES_WITHOUT_PROFILE: AttendanceRules = { ...DEFAULT_SALARY_PROFILE, weeklyOffs: [] };

export function toSalaryInput(
  { month, attendance, adjustments }: PayMonthRecords,
  { today, payCycleStartDay }: PayContext,
  { profile, components }: SalaryRevision,
): SalaryInput {
  return { month, today, payCycleStartDay, profile, components, adjustments, attendance };
}

function estimateSalary(
  records: PayMonthRecords,
  context: PayContext,
  revision: SalaryRevision,
  phase: PeriodPhase,
): SalaryEstimate {
  const input = toSalaryInput(records, context, revision);
  const projection = phase === 'running' ? projectSalary(input) : null;
  return { revision, input, breakdown: calculateSalary(input), projection };
}

/** Everything that a screen or a report shows about one pay period. */
export function summarizePayMonth(records: PayMonthRecords, context: PayContext): PayMonth {
  const period = getPayPeriod(records.month, context.payCycleStartDay);
  const phase = getPeriodPhase(period, context.today);
  const revision = findGoverningRevision(context.revisions, records.month);
  const rules = revision?.profile ?? RULES_WITHOUT_PROFILE;
  const days = classifyDays(period, records.attendance, rules, context.today);

  const isEstimated =
    revision !== undefined &&
    (getStartMonth(revision) <= records.month || records.attendance.length > 0);
  const estimate = isEstimated ? estimateSalary(records, context, revision, phase) : null;
  return { ...records, period, phase, days, counts: countDays(days), estimate };
}
