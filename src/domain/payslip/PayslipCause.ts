import type { MinorUnits } from '../../models/fieldSchemas';
import type { SalaryProfile } from '../../models/SalaryProfile';
import type { SalaryBreakdown } from '../salary/SalaryBreakdown';

/**
 * One change to a month's records or rules. `dayCount` and `hours` are signed: the payslip's
 * quantity minus the recorded one. `isEnabled` and `basis` are the values that match the payslip.
 */
export type PayslipCause =
  | { type: 'rounding' | 'projection' }
  | { type: 'days'; dayCount: number; recordedDayCount: number }
  | { type: 'unmarkedDays' | 'paidLeaveRule' | 'unpaidLeave'; dayCount: number }
  | {
      type: 'overtime' | 'offDayOvertime';
      hours: number;
      recordedHours: number;
      ratePerHour: MinorUnits;
    }
  | { type: 'adjustment'; id: number; name: string }
  | { type: 'component'; id: number; name: string; flag: ComponentFlag; isEnabled: boolean }
  | { type: 'pf' | 'esic' | 'contributionRounding'; isEnabled: boolean }
  | { type: 'dayRateBasis'; basis: SalaryProfile['dayRateBasis'] }
  | { type: 'esicBasis'; basis: SalaryProfile['esicEligibilityBasis'] };

export type ComponentFlag = 'active' | 'prorated' | 'includedInPfWage';

/** A cause with the figures that it would give. */
export interface Candidate {
  cause: PayslipCause;
  breakdown: SalaryBreakdown;
}
