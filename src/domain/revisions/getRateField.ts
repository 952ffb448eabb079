import type { SalaryProfile } from '../../models/SalaryProfile';

/** The profile field from which `mode` calculates the earned basic. */
export function getRateField(mode: SalaryProfile['mode']): 'dailyRate' | 'basicMonthly' {
  return mode === 'daily' ? 'dailyRate' : 'basicMonthly';
}
