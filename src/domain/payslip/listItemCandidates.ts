import type { Adjustment } from '../../models/Adjustment';
import { calculateSalary } from '../salary/calculateSalary';
import type { SalaryInput } from '../salary/SalaryInput';
import type { Candidate } from './PayslipCause';
import { recalculateWithProfile } from './recalculateWithProfile';
import { toggleComponentFlag } from './toggleComponentFlag';

function omitAdjustment(input: SalaryInput, { id, name }: Adjustment): Candidate {
  const adjustments = input.adjustments.filter((adjustment) => adjustment.id !== id);
  return {
    cause: { type: 'adjustment', id, name },
    breakdown: calculateSalary({ ...input, adjustments }),
  };
}

/** Causes in which one allowance or deduction is missing from the payslip or from the estimate. */
export function listItemCandidates(input: SalaryInput): Candidate[] {
  const pfEnabled = !input.profile.pfEnabled;
  const esicEnabled = !input.profile.esicEnabled;
  return [
    ...input.adjustments.map((adjustment) => omitAdjustment(input, adjustment)),
    ...input.components.map((component) => toggleComponentFlag(input, component, 'active')),
    {
      cause: { type: 'pf', isEnabled: pfEnabled },
      breakdown: recalculateWithProfile(input, { pfEnabled }),
    },
    {
      cause: { type: 'esic', isEnabled: esicEnabled },
      breakdown: recalculateWithProfile(input, { esicEnabled }),
    },
  ];
}
