import type { SalaryProfile } from '../../models/SalaryProfile';
import { calculateSalary } from '../salary/calculateSalary';
import type { SalaryBreakdown } from '../salary/SalaryBreakdown';
import type { SalaryInput } from '../salary/SalaryInput';

export function recalculateWithProfile(
  input: SalaryInput,
  changes: Partial<SalaryProfile>,
): SalaryBreakdown {
  return calculateSalary({ ...input, profile: { ...input.profile, ...changes } });
}
