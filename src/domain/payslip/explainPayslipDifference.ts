import type { MinorUnits } from '../../models/fieldSchemas';
import type { Payslip } from '../../models/Payslip';
import { classifyDays } from '../attendance/classifyDays';
import { groupBy } from '../collections/groupBy';
import { getPayPeriod } from '../dates/payPeriods';
import { calculateSalary } from '../salary/calculateSalary';
import type { SalaryBreakdown } from '../salary/SalaryBreakdown';
import type { SalaryInput } from '../salary/SalaryInput';
import { compareLine, matchesAllLines } from './compareLine';
import { listAttendanceCandidates } from './listAttendanceCandidates';
import { listDayRanges } from './listDayRanges';
import { listItemCandidates } from './listItemCandidates';
import { listOvertimeRanges } from './listOvertimeRanges';
import { listRoundingCandidates } from './listRoundingCandidates';
import { listRuleCandidates } from './listRuleCandidates';
import type { Candidate, PayslipCause } from './PayslipCause';
import { searchHalfSteps } from './searchHalfSteps';

export interface PayslipExplanation {
  /** `linesDiffer`: the net matches, but an optional line does not. */
  outcome: 'match' | 'linesDiffer' | 'lower' | 'higher';
  /** The payslip's net minus the estimate's. */
  netDifference: MinorUnits;
  /** Simplest first. The causes of one group give the same amounts. */
  causeGroups: PayslipCause[][];
}

const MAX_GROUP_COUNT = 3;

/** Simplest first: a cause with a free quantity comes last, as it can fit by coincidence. */
function listCandidates(
  input: SalaryInput,
  estimate: SalaryBreakdown,
  payslip: Payslip,
): Candidate[] {
  const { month, payCycleStartDay, attendance, profile, today } = input;
  const days = classifyDays(getPayPeriod(month, payCycleStartDay), attendance, profile, today);
  const ranges = [...listDayRanges(days, profile), ...listOvertimeRanges(days, profile)];
  return [
    ...listRoundingCandidates(input, estimate),
    ...listAttendanceCandidates(input, days),
    ...listItemCandidates(input),
    ...listRuleCandidates(input),
    ...ranges.flatMap((range) => searchHalfSteps(range, input, payslip) ?? []),
  ];
}

function groupEquivalentCauses(candidates: Candidate[]): PayslipCause[][] {
  const groups = groupBy(candidates, ({ breakdown }) => {
    const amounts = { ...breakdown, payableDayCount: null };
    return candidates.findIndex((other) => matchesAllLines(amounts, other.breakdown));
  });
  return [...groups.values()].map((group) => group.map(({ cause }) => cause));
}

/** Every cause without an effect would fit a payslip that already matches, so only rounding is tried. */
function explainRemainder(
  input: SalaryInput,
  estimate: SalaryBreakdown,
  payslip: Payslip,
): PayslipCause[][] {
  if (payslip.net === estimate.net) return [];
  const exactCauses = listRoundingCandidates(input, estimate)
    .filter(({ breakdown }) => breakdown.net === payslip.net && matchesAllLines(payslip, breakdown))
    .map(({ cause }) => cause);
  return [exactCauses.length > 0 ? exactCauses : [{ type: 'rounding' }]];
}

/**
 * Reruns the engine with one change at a time, and keeps the changes that reproduce every figure
 * entered from `payslip`: amounts within one currency unit, and days exactly.
 */
export function explainPayslipDifference(input: SalaryInput, payslip: Payslip): PayslipExplanation {
  const estimate = calculateSalary(input);
  const { difference: netDifference, isMatch: isNetMatch } = compareLine(
    'net',
    payslip.net,
    estimate,
  );
  if (matchesAllLines(payslip, estimate)) {
    return {
      outcome: 'match',
      netDifference,
      causeGroups: explainRemainder(input, estimate, payslip),
    };
  }

  const matches = listCandidates(input, estimate, payslip).filter(({ breakdown }) =>
    matchesAllLines(payslip, breakdown),
  );
  const causeGroups = groupEquivalentCauses(matches).slice(0, MAX_GROUP_COUNT);
  const direction = netDifference < 0 ? 'lower' : 'higher';
  return { outcome: isNetMatch ? 'linesDiffer' : direction, netDifference, causeGroups };
}
