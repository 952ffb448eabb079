import type { IsoDate, MinorUnits } from '../../models/fieldSchemas';
import type { SalaryProfile } from '../../models/SalaryProfile';
import type { DayCounts } from '../attendance/countDays';

/** `paidDayCount ÷ divisor`, kept as two operands so that no day rate is ever rounded. */
export interface PaidFraction {
  paidDayCount: number;
  divisor: number;
}

/** The component or adjustment that a line comes from. */
interface LineSource {
  id: number;
  name: string;
}

type LineOperands =
  | ({ type: 'monthlyBasic'; basicMonthly: MinorUnits } & PaidFraction)
  | { type: 'dailyBasic'; dailyRate: MinorUnits; payableDayCount: number }
  | { type: 'fixedBasic' }
  | { type: 'overtime' | 'offDayOvertime'; hours: number; ratePerHour: MinorUnits }
  | ({ type: 'fixedComponent' | 'adjustment' } & LineSource)
  | ({ type: 'percentComponent'; percent: number } & LineSource)
  | ({ type: 'proratedComponent'; fullAmount: MinorUnits } & LineSource & PaidFraction)
  | { type: 'pf'; percent: number; wage: MinorUnits; isCapped: boolean; isRounded: boolean }
  | { type: 'esic'; percent: number; gross: MinorUnits; isRounded: boolean }
  | { type: 'esicAboveLimit'; basis: SalaryProfile['esicEligibilityBasis']; limit: MinorUnits };

/** A rounded amount with the operands of its formula. */
export type SalaryLine = LineOperands & { amount: MinorUnits };

export interface SalaryBreakdown extends DayCounts {
  periodStart: IsoDate;
  periodEnd: IsoDate;
  paidFraction: PaidFraction;
  /** These sum to `gross`. */
  earningLines: SalaryLine[];
  /** These sum to `deductionTotal`. */
  deductionLines: SalaryLine[];
  earnedBasic: MinorUnits;
  allowanceTotal: MinorUnits;
  otPay: MinorUnits;
  gross: MinorUnits;
  pf: MinorUnits;
  esic: MinorUnits;
  otherDeductionTotal: MinorUnits;
  deductionTotal: MinorUnits;
  net: MinorUnits;
  isNetFloored: boolean;
}
