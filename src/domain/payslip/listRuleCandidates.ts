import { DAY_RATE_BASES, ESIC_ELIGIBILITY_BASES } from '../../models/SalaryProfile';
import type { SalaryInput } from '../salary/SalaryInput';
import type { Candidate } from './PayslipCause';
import { recalculateWithProfile } from './recalculateWithProfile';
import { toggleComponentFlag } from './toggleComponentFlag';

function listDayRateCandidates(input: SalaryInput): Candidate[] {
  const { mode, dayRateBasis } = input.profile;
  if (mode !== 'monthly') return [];
  return DAY_RATE_BASES.filter((basis) => basis !== dayRateBasis).map((basis) => ({
    cause: { type: 'dayRateBasis', basis },
    breakdown: recalculateWithProfile(input, { dayRateBasis: basis }),
  }));
}

function listEsicBasisCandidates(input: SalaryInput): Candidate[] {
  const { esicEnabled, esicGrossLimit, esicEligibilityBasis } = input.profile;
  if (!esicEnabled || esicGrossLimit === null) return [];
  return ESIC_ELIGIBILITY_BASES.filter((basis) => basis !== esicEligibilityBasis).map((basis) => ({
    cause: { type: 'esicBasis', basis },
    breakdown: recalculateWithProfile(input, { esicEligibilityBasis: basis }),
  }));
}

function listAllowanceFlagCandidates(input: SalaryInput): Candidate[] {
  const { mode, pfEnabled } = input.profile;
  const allowances = input.components.filter(({ kind, active }) => kind === 'allowance' && active);
  const proratableAllowances = allowances.filter(
    ({ calc }) => calc === 'fixed' && mode !== 'fixed',
  );
  const pfAllowances = pfEnabled ? allowances : [];
  return [
    ...proratableAllowances.map((allowance) => toggleComponentFlag(input, allowance, 'prorated')),
    ...pfAllowances.map((allowance) => toggleComponentFlag(input, allowance, 'includedInPfWage')),
  ];
}

/** Causes in which the same records are paid under one other rule. */
export function listRuleCandidates(input: SalaryInput): Candidate[] {
  return [
    ...listDayRateCandidates(input),
    ...listEsicBasisCandidates(input),
    ...listAllowanceFlagCandidates(input),
  ];
}
