import { DEFAULT_SALARY_PROFILE, type SalaryProfile } from '../../models/SalaryProfile';

export function isLeavePaidByDefault(mode: SalaryProfile['mode']): boolean {
  return mode !== 'daily';
}

/** Completes the fields that Setup asks for with the defaults of their payroll mode. */
export function createFirstProfile(fields: Partial<SalaryProfile>): SalaryProfile {
  const profile = { ...DEFAULT_SALARY_PROFILE, ...fields };
  return { ...profile, paidLeave: isLeavePaidByDefault(profile.mode) };
}
