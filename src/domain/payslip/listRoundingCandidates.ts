import type { MinorUnits } from '../../models/fieldSchemas';
import { sumBy } from '../collections/sumBy';
import { scaleAmount } from '../money/scaleAmount';
import type { SalaryBreakdown, SalaryLine } from '../salary/SalaryBreakdown';
import type { SalaryInput } from '../salary/SalaryInput';
import type { Candidate } from './PayslipCause';
import { recalculateWithProfile } from './recalculateWithProfile';

function sumRoundedLines(lines: SalaryLine[]): MinorUnits {
  return sumBy(lines, (line) => scaleAmount(line.amount, 1, 1, 'nearestUnit'));
}

/** Rounding several lines to whole currency units can move the net by more than one unit. */
export function listRoundingCandidates(input: SalaryInput, estimate: SalaryBreakdown): Candidate[] {
  const gross = sumRoundedLines(estimate.earningLines);
  const net = Math.max(gross - sumRoundedLines(estimate.deductionLines), 0);
  const isEnabled = !input.profile.contributionRoundingEnabled;
  return [
    { cause: { type: 'rounding' }, breakdown: { ...estimate, gross, net } },
    {
      cause: { type: 'contributionRounding', isEnabled },
      breakdown: recalculateWithProfile(input, { contributionRoundingEnabled: isEnabled }),
    },
  ];
}
